import { type AppStore, createStore } from '../../libs/redux/store';
import { createTestServices } from '../support/services';

/** The services whose effects outlive the app. */
const LASTING = [
  'storage',
  'files',
  'archiver',
  'reminders',
  'calendar',
  'keys',
];

/** The stand-ins, and an app on them that can be killed between any two calls. */
export function createPhone() {
  const services = createTestServices();
  services.calendar.set({ permission: 'granted' });
  let store: AppStore | null = null;
  let deaths = 0;
  let callsLeft = Infinity;
  let onKill = () => {};

  function kill() {
    store = null;
    deaths++;
    jest.clearAllTimers();
  }

  function mortal(service) {
    const life = deaths;
    const guard =
      call =>
      (...args) => {
        if (life === deaths && callsLeft-- === 0) {
          kill();
          onKill();
        }
        return life === deaths ? call(...args) : new Promise(() => {});
      };
    return Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function' && name !== 'uriOf'
          ? guard(member)
          : member,
      ]),
    );
  }

  function launch() {
    const own = Object.fromEntries(
      LASTING.map(name => [name, mortal(services[name])]),
    );
    own.storage.setMany = async entries => {
      for (const [key, value] of entries) {
        await own.storage.set(key, value);
      }
    };
    store = createStore({ ...services, ...own });
  }

  return {
    services,
    launch,
    kill,
    isRunning: () => store !== null,
    state: () => store.getState(),
    /** Whatever a killed app was about to do never happens. */
    dispatch: action =>
      store ? store.dispatch(action) : new Promise(() => {}),
    /** Runs `work`, and kills the app if that takes more than `calls` calls. */
    async within(calls: number, work: () => Promise<void>) {
      callsLeft = calls;
      const killed = new Promise<void>(resolve => (onKill = resolve));
      await Promise.race([work(), killed]);
      await new Promise(setImmediate);
      callsLeft = Infinity;
    },
  };
}
