import { finishWork, wake } from '../../libs/redux/thunks/lifecycle';
import { handleNotification } from '../../libs/redux/thunks/notifications';
import { createTestStore, type TestApp } from './store';

/** A test store, with what a test of reminders does to it and reads from it. */
export async function createRingingPhone(given?: TestApp) {
  const app = await createTestStore(given);
  const { store, services } = app;
  const { reminders, system } = services;
  const minuteOf = (instant: number) =>
    new Date(instant).toISOString().slice(0, 16);

  return {
    ...app,
    reminders,
    system,
    open() {
      store.dispatch(wake({ inFront: true }));
      return store.dispatch(finishWork());
    },
    /** From now on deliveries and buttons run the app's code, as on Android. */
    runHeadless: () =>
      reminders.onBackgroundEvent(event =>
        store.dispatch(handleNotification(event)),
      ),
    /** Moves the clock to a UTC time, without opening the app. */
    passTo(time: string) {
      system.setClock(Date.parse(`${time}Z`));
      return app.settle();
    },
    pendingTimes: () =>
      reminders.scheduled().map(({ fireAt }) => minuteOf(fireAt)),
    pendingTexts: () => reminders.scheduled().map(({ message }) => message),
    rungTimes: () => reminders.rung.map(({ rungAt }) => minuteOf(rungAt)),
  };
}
