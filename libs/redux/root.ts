import { combineSlices } from '@reduxjs/toolkit';
import { aiStatusSlice } from './slices/aiStatus';
import { alarmsSlice } from './slices/alarms';
import { assistantSlice } from './slices/assistant';
import { calendarLinksSlice } from './slices/calendarLinks';
import { categoriesSlice } from './slices/categories';
import { deviceSlice } from './slices/device';
import { eventsSlice } from './slices/events';
import { heldPhotosSlice } from './slices/heldPhotos';
import { permissionsSlice } from './slices/permissions';
import { progressSlice } from './slices/progress';
import { setAsideSlice } from './slices/setAside';
import { settingsSlice } from './slices/settings';
import { storageSlice } from './slices/storage';

export const rootReducer = combineSlices(
  // Stored, as listed in persistence/storedSlices.ts
  eventsSlice,
  categoriesSlice,
  settingsSlice,
  progressSlice,
  alarmsSlice,
  calendarLinksSlice,
  assistantSlice,
  setAsideSlice,
  // Read anew in each run
  storageSlice,
  heldPhotosSlice,
  deviceSlice,
  permissionsSlice,
  aiStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
