import { LIMITS } from '../libs/common/limits';
import type { CountdownEvent } from '../libs/common/models/event';
import type { Settings } from '../libs/common/models/settings';
import { selectAt } from '../libs/redux/selectors/context';
import { settingsChanged } from '../libs/redux/slices/settings';
import type { AppStore } from '../libs/redux/store';
import { addEvents } from '../libs/redux/thunks/events';
import { finishWork, whenLoaded } from '../libs/redux/thunks/lifecycle';
import { releasePhotos, storePhoto } from '../libs/redux/thunks/photos';
import { generateEvents } from './samples/generate';
import { drawLandscape } from './samples/landscape';
import { showcaseEvents, type ShowcasePhotos } from './samples/showcase';
import type { PreviewServices } from './services';

export interface Seed {
  events?: CountdownEvent[];
  settings?: Partial<Settings>;
}

/** `window.dev`: how the side panel, the journeys and a console drive the preview. */
export function createHandle(services: PreviewServices, store: AppStore) {
  /** Resolves when storage, reminders, widgets and the calendar are up to date. */
  const settle = () => store.dispatch(finishWork());

  async function seed({ events = [], settings }: Seed) {
    await store.dispatch(whenLoaded());
    store.dispatch(settingsChanged({ onboarded: true, ...settings }));
    await store.dispatch(addEvents(events));
    await settle();
  }

  const at = () => selectAt(store.getState(), services.system.now());

  async function addPhoto(light: keyof ShowcasePhotos) {
    const { files } = services;
    const path = `${files.cacheDir}/${light}.jpg`;
    await files.putBytes(path, await drawLandscape(light));
    return store.dispatch(storePhoto(files.uriOf(path)));
  }

  return {
    services,
    store,
    scheduled: services.reminders.scheduled,
    settle,
    seed,
    async loadSamples() {
      const dusk = await addPhoto('dusk');
      const dawn = await addPhoto('dawn');
      await seed({ events: showcaseEvents(at(), { dusk, dawn }) });
      store.dispatch(releasePhotos([dusk, dawn]));
    },
    /** Adds generated events until the app holds `total`. */
    async fillTo(total: number = LIMITS.events) {
      await store.dispatch(whenLoaded());
      const held = new Set(store.getState().events.map(({ id }) => id));
      const events = generateEvents(total, at())
        .filter(({ id }) => !held.has(id))
        .slice(0, Math.max(0, total - held.size));
      await seed({ events });
    },
  };
}

export type Handle = ReturnType<typeof createHandle>;

declare global {
  interface Window {
    dev: Handle;
  }
}
