import type { Seed } from '../../dev/handle';
import { eventsAdded } from '../../libs/redux/slices/events';
import { settingsChanged } from '../../libs/redux/slices/settings';
import { createStore } from '../../libs/redux/store';
import { finishWork, whenLoaded } from '../../libs/redux/thunks/lifecycle';
import {
  createTestServices,
  type TestPhone,
  type TestServices,
} from './services';

export interface TestApp extends Seed, TestPhone {
  /** Those of an earlier store make this one a restart. */
  services?: TestServices;
}

/** The real store on stand-ins: loaded, onboarded, and with no work pending. */
export async function createTestStore({
  events,
  settings,
  services: given,
  ...phone
}: TestApp = {}) {
  const services = given ?? createTestServices(phone);
  const store = createStore(services);
  const settle = () => store.dispatch(finishWork());
  if (await store.dispatch(whenLoaded())) {
    store.dispatch(settingsChanged({ onboarded: true, ...settings }));
    if (events) {
      store.dispatch(eventsAdded(events));
    }
    await settle();
  }
  return { store, services, settle };
}
