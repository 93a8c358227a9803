import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { At } from '../../core/calendar/zone';
import { createLocale } from '../../localization/locale';
import type { RootState } from '../root';

export const selectAt = (state: RootState, now: number): At => ({
  now,
  zone: state.device.zone,
  hijriShift: state.settings.hijriShift,
});

/** Keeps its identity until something that changes the app's wording does. */
export const selectLocale = createSelector(
  [
    (state: RootState) => state.settings.language,
    (state: RootState) => state.settings.digits,
    (state: RootState) => state.settings.hijriShift,
    (state: RootState) => state.device.uses24Hour,
    (state: RootState) => state.device.languageTags.join(),
  ],
  (language, digits, hijriShift, uses24Hour, tags) =>
    createLocale({
      language,
      digits,
      hijriShift,
      uses24Hour,
      languageTags: tags.split(','),
    }),
  { memoize: lruMemoize },
);
