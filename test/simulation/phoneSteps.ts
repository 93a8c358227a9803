import { whenLoaded } from '../../libs/redux/thunks/lifecycle';
import { handleNotification } from '../../libs/redux/thunks/notifications';
import { retryLoad } from '../../libs/redux/thunks/recovery';
import { DAY, HOUR } from './naiveRings';

// prettier-ignore
const ZONES = [
  'UTC', 'Europe/Berlin', 'America/New_York', 'Asia/Riyadh', 'Asia/Kathmandu', 'Australia/Lord_Howe',
];

/** Time passes and no code runs, as on iOS. */
function pass({ services: { system }, rings }, span) {
  const from = system.now();
  system.advance(span);
  rings.checkSince(from);
}

const permission = random => (random.chance(0.75) ? 'granted' : 'denied');
const allowsRings = ({ reminders }) =>
  reminders.state.get().permission === 'granted';

/** What happens around the app. */
export const PHONE_STEPS = {
  hoursPass: world => pass(world, world.random.between(1000, 9 * HOUR)),
  daysPass: world => pass(world, world.random.between(HOUR, 4 * DAY)),
  longSpellClosed(world) {
    world.phone.kill();
    pass(
      world,
      world.random.between(DAY, world.random.oneOf([9, 9, 70]) * DAY),
    );
  },

  /** Android starts the app for each delivery, so no reminder is left uncovered. */
  async spellOnAndroid(world) {
    const { phone, services, rings, random } = world;
    const { system, reminders } = services;
    await world.open();
    rings.listen();
    const from = system.now();
    const until = from + random.between(HOUR, 2 * DAY);
    const next = () => reminders.state.get().pending[0];
    while (allowsRings(services) && next()?.fireAt <= until) {
      const alarm = next();
      phone.kill();
      system.setClock(alarm.fireAt);
      await world.start();
      await world.dispatch(handleNotification({ kind: 'delivered', alarm }));
    }
    system.setClock(until);
    rings.checkAllSince(from, world.shown().events);
    await world.open();
  },

  restart(world) {
    world.phone.kill();
    return world.open();
  },

  async failedLoad({ phone, services: { storage }, dispatch, checkLoad }) {
    phone.kill();
    const bytes = await storage.dump();
    storage.failReads();
    phone.launch();
    expect(await dispatch(whenLoaded())).toBe(false);
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(await storage.dump()).toEqual(bytes);
    storage.mend();
    expect(await dispatch(retryLoad())).toBe(true);
    checkLoad();
    phone.kill();
  },

  travelUnnoticed({ services, random }) {
    services.system.setRegion({ zone: random.oneOf(ZONES) });
  },

  async travel(world) {
    const { services, rings } = world;
    await world.open();
    const zone = world.random.oneOf(ZONES);
    const stillOwed = rings.overtakenIn(zone, world.shown().events);
    services.system.setRegion({ zone });
    await world.open();
    rings.listen();
    expect(stillOwed()).toEqual([]);
  },

  async clockSetBack(world) {
    world.services.system.advance(-world.random.between(1000, 2 * DAY));
    await world.open();
  },

  notificationPermission: ({ services, random }) =>
    services.reminders.set({
      permission: permission(random),
      exactAlarms: random.chance(0.5),
    }),
  calendarPermission: ({ services, random }) =>
    services.calendar.set({ permission: permission(random) }),
  entryRemovedOutside: ({ services: { calendar }, random }) =>
    calendar.removeOutside(random.oneOf(calendar.entries())?.id),
};
