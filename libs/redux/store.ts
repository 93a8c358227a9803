import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../common/services/services';
import { achievementsListener } from './listeners/achievements';
import { phoneCalendarListener } from './listeners/phoneCalendar';
import { photosListener } from './listeners/photos';
import { remindersListener } from './listeners/reminders';
import { startListeners } from './listeners/runner';
import { widgetsListener } from './listeners/widgets';
import { createEngine } from './persistence/engine';
import { startPersistence } from './persistence/persistence';
import { finishWork, retryStorage, wake } from './thunks/lifecycle';
import type { Extra } from './types';

/** Makes the store and starts loading it. A process has one. */
export function createStore(services: Services) {
  const extra: Extra = {
    services,
    get persistence() {
      return persistence;
    },
    flush: () => persistence.flush(),
    settle: () => settle(),
    subscribe: listener => store.subscribe(listener),
  };
  const engine = createEngine();
  const store = configureStore({
    reducer: engine.reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        // Both walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistence = startPersistence(store, engine, services);
  const settle = startListeners(store, [
    remindersListener,
    phoneCalendarListener,
    widgetsListener,
    photosListener,
    achievementsListener,
  ]);
  services.system.onBackground(() => store.dispatch(finishWork()));
  services.system.onResume(() => store.dispatch(retryStorage()));
  store.dispatch(wake({ inFront: false }));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
