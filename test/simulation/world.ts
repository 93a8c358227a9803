import { isDeepStrictEqual } from 'node:util';
import { createRandom } from '../../dev/samples/random';
import { eventLink } from '../../libs/core/events/link';
import { watchAi } from '../../libs/redux/thunks/aiStatus';
import {
  finishWork,
  wake,
  whenLoaded,
} from '../../libs/redux/thunks/lifecycle';
import { photoDir, photoPath } from '../../libs/redux/thunks/photos';
import { createPhone } from './phone';
import { createRingModel } from './ringModel';

/** All that the model knows: the user's events by id, and their consent. */
export const NOTHING = { events: {}, consent: false };

// prettier-ignore
const FIELDS = [
  'title', 'notes', 'startAt', 'allDay', 'calendar', 'hijriDate', 'repeat', 'reminders', 'updatedAt',
];

const plain = value => JSON.parse(JSON.stringify(value));

/** A phone with the real app on it, beside a naive model of what it should hold. */
export function createWorld(seed: number) {
  const phone = createPhone();
  const { services, dispatch } = phone;
  const { files, calendar, reminders, ai } = services;
  const rings = createRingModel(services);
  /** The last confirmed state and each unconfirmed one since. The last is shown. */
  let possible = [NOTHING];
  const shown = () => possible.at(-1);
  const offences = [];

  ai.calls.subscribe(
    () => shown().consent || offences.push('Sent without consent'),
  );
  const { schedule } = reminders;
  reminders.schedule = (...args) => {
    const others = reminders.state
      .get()
      .pending.filter(({ id }) => id !== args[4].id);
    if (others.length >= 50) {
      offences.push('Asked for more than 50 notifications');
    }
    return schedule(...args);
  };

  /** The app's state in the model's terms, where a photo is its bytes. */
  function actual() {
    const { events, settings } = phone.state();
    const entries = events.map(({ id, backgroundUri: name, ...event }) => [
      id,
      {
        ...Object.fromEntries(FIELDS.map(field => [field, event[field]])),
        photo:
          name &&
          Buffer.from(files.getBytes(photoPath(files, name))).toString(),
      },
    ]);
    return plain({
      events: Object.fromEntries(entries),
      consent: settings.aiConsent,
    });
  }

  function checkLoad() {
    const loaded = actual();
    const match = possible.find(state =>
      isDeepStrictEqual(plain(state), loaded),
    );
    expect(loaded).toEqual(match ?? possible[0]);
    expect(phone.state().setAside).toEqual([]);
    possible = [match];
    rings.mayHaveArmed(match.events);
  }

  function checkOrphans() {
    const { events } = phone.state();
    const photos = events.flatMap(({ backgroundUri: name }) =>
      name ? photoPath(files, name) : [],
    );
    expect(new Set(files.paths(photoDir(files)))).toEqual(new Set(photos));
    if (calendar.state.get().permission === 'granted') {
      const linked = events
        .filter(event => event.addToDeviceCalendar)
        .map(event => [
          event.deviceCalendarEventId,
          event.title,
          expect.stringContaining(eventLink(event.id)),
        ]);
      const entries = calendar
        .entries()
        .map(({ id, title, notes }) => [id, title, notes]);
      expect(entries.sort()).toEqual(linked.sort());
    }
  }

  return {
    phone,
    services,
    dispatch,
    rings,
    random: createRandom(seed),
    backups: [],
    shown,
    checkLoad,

    async start() {
      phone.launch();
      expect(await dispatch(whenLoaded())).toBe(true);
      checkLoad();
    },

    /** Brings the app to the front, starting it if need be. */
    async open() {
      if (!phone.isRunning()) {
        await this.start();
        dispatch(watchAi());
      }
      rings.mayHaveArmed(shown().events);
      dispatch(wake({ inFront: true }));
      await this.settle();
    },

    async settle() {
      await dispatch(finishWork());
      if (phone.isRunning()) {
        expect(actual()).toEqual(shown());
        rings.hasArmed(shown().events);
        if (!phone.state().storage.writeFailed) {
          possible = [shown()];
          checkOrphans();
        }
      }
    },

    /** `work` resolves to `stored`, to `unstored` though shown, or to `refused`. */
    async change(changes, work) {
      const next = { ...shown(), ...changes };
      possible.push(next);
      rings.mayHaveArmed(next.events);
      const outcome = await work();
      possible = {
        stored: [next],
        unstored: possible,
        refused: possible.slice(0, -1),
      }[outcome];
    },

    checkAlways() {
      rings.listen();
      expect(offences).toEqual([]);
    },
  };
}
