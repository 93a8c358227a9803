import {
  CALENDARS,
  OFFSET_UNITS,
  REPEATS,
} from '../../libs/common/models/event';
import { createEvent } from '../../libs/core/events/create';
import { sendAi } from '../../libs/redux/ai/gate';
import { chatRequest } from '../../libs/redux/ai/requests';
import { selectEvent } from '../../libs/redux/selectors/events';
import { settingsChanged } from '../../libs/redux/slices/settings';
import { exportBackup } from '../../libs/redux/thunks/backupExport';
import { importBackup } from '../../libs/redux/thunks/backupImport';
import { openBackup } from '../../libs/redux/thunks/backupOpen';
import { eraseAllData } from '../../libs/redux/thunks/erase';
import {
  addEvents,
  changeEvent,
  deleteEvent,
} from '../../libs/redux/thunks/events';
import { pickPhoto, releasePhotos } from '../../libs/redux/thunks/photos';
import { dateOf, dayOf, textOf } from './naiveRings';
import { NOTHING } from './world';

const TIMES = ['00:00', '01:30', '02:30', '09:00', '13:45', '18:10', '23:59'];

/** A date with its reminders. */
function aSchedule({ random, services }, eventId) {
  const day = dayOf(services.system.now()) + random.between(-40, 40);
  const calendar = random.oneOf(CALENDARS);
  const allDay = random.chance(0.3);
  return {
    startAt: `${textOf(day)}T${allDay ? '00:00' : random.oneOf(TIMES)}`,
    allDay,
    calendar,
    hijriDate: calendar === 'hijri' ? dateOf(calendar, day) : null,
    repeat: random.oneOf(REPEATS),
    reminders: Array.from({ length: random.between(0, 2) }, () => ({
      id: random.id(),
      eventId,
      offsetValue: random.between(0, 30),
      offsetUnit: random.oneOf(OFFSET_UNITS),
      message: '',
      scheduledNotificationId: null,
      ...(random.chance(0.5) && { timeOfDay: random.oneOf(TIMES) }),
    })),
  };
}

const aText = ({ random }) => ({
  title: `Event ${random.between(1, 99_999)}`,
  notes: 'م'.repeat(random.oneOf([0, 20, 5000])),
});

async function aPhoto({ random, services, dispatch }) {
  const photo = random.id();
  services.images.willPick(new Uint8Array(Buffer.from(photo)));
  const { name } = await dispatch(pickPhoto('gallery'));
  return { photo, name };
}

function add(world, count, { photo = null, name = null } = {}) {
  const { random, services, dispatch } = world;
  const now = services.system.now();
  const events = { ...world.shown().events };
  const records = Array.from({ length: count }, () => {
    const id = random.id();
    const given = { ...aText(world), ...aSchedule(world, id) };
    events[id] = { ...given, photo, updatedAt: new Date(now).toISOString() };
    return createEvent(
      {
        ...given,
        id,
        backgroundUri: name,
        addToDeviceCalendar: random.chance(0.3),
      },
      now,
    );
  });
  return world.change({ events }, () => dispatch(addEvents(records)));
}

/** `inApp` is the change as the app takes it, where that differs from the model's. */
function edit(world, id, changes, inApp = changes) {
  const { events } = world.shown();
  const stamp = Math.max(
    world.services.system.now(),
    Date.parse(events[id].updatedAt) + 1,
  );
  const edited = {
    ...events[id],
    ...changes,
    updatedAt: new Date(stamp).toISOString(),
  };
  return world.change({ events: { ...events, [id]: edited } }, () =>
    world.dispatch(changeEvent(id, () => inApp)),
  );
}

const onAnEvent = step => async world => {
  const id = world.random.oneOf(Object.keys(world.shown().events));
  await (id && step(world, id));
};

const setConsent = (world, consent) =>
  world.change({ consent }, () => {
    world.dispatch(settingsChanged({ onboarded: true, aiConsent: consent }));
    return 'unstored';
  });

const restore = mode => async world => {
  const { random, services, dispatch, backups } = world;
  const file = random.oneOf(backups.slice(-3));
  if (file) {
    const own = mode === 'merge' ? world.shown().events : {};
    const winners = Object.entries(file.events).filter(
      ([id, { updatedAt }]) => !own[id] || updatedAt > own[id].updatedAt,
    );
    services.documents.willPick('backup.zip', file.bytes);
    const { backup } = await dispatch(openBackup());
    await world.change(
      { events: { ...own, ...Object.fromEntries(winners) } },
      async () =>
        (await dispatch(importBackup(backup, mode))).status === 'imported'
          ? 'stored'
          : 'refused',
    );
  }
};

/** What a user does in the open app. */
export const USER_STEPS = {
  add: world => add(world, 1),
  importCalendar: world => add(world, world.random.between(2, 6)),
  async addWithPhoto(world) {
    const picked = await aPhoto(world);
    await add(world, 1, picked);
    world.dispatch(releasePhotos([picked.name]));
  },
  async cancelAnEdit(world) {
    world.dispatch(releasePhotos([(await aPhoto(world)).name]));
  },
  duplicate: onAnEvent((world, id) =>
    add(world, 1, {
      photo: world.shown().events[id].photo,
      name: selectEvent(world.phone.state(), id).backgroundUri,
    }),
  ),
  rename: onAnEvent((world, id) => edit(world, id, aText(world))),
  reschedule: onAnEvent((world, id) => edit(world, id, aSchedule(world, id))),
  toggleCalendar: onAnEvent((world, id) =>
    edit(world, id, {}, { addToDeviceCalendar: world.random.chance(0.5) }),
  ),
  changePhoto: onAnEvent(async (world, id) => {
    const { photo, name } = await aPhoto(world);
    await edit(world, id, { photo }, { backgroundUri: name });
    world.dispatch(releasePhotos([name]));
  }),
  remove: onAnEvent((world, id) => {
    const events = { ...world.shown().events };
    delete events[id];
    return world.change({ events }, () => world.dispatch(deleteEvent(id)));
  }),
  async backUp({ dispatch, services, backups, shown }) {
    expect(await dispatch(exportBackup())).toEqual({ status: 'shared' });
    backups.push({
      bytes: services.share.shared.pop().bytes,
      events: shown().events,
    });
  },
  merge: restore('merge'),
  replace: restore('replace'),
  async eraseRarely(world) {
    if (world.random.chance(0.15)) {
      await world.change(NOTHING, async () =>
        (await world.dispatch(eraseAllData())) === 'failed'
          ? 'refused'
          : 'stored',
      );
    }
  },
  setConsent: world => setConsent(world, world.random.chance(0.7)),
  async askAi(world) {
    const { dispatch, random } = world;
    const answer = dispatch(
      sendAi(dispatch(chatRequest('When?', false)), new AbortController()),
    );
    await (random.chance(0.3) && setConsent(world, false));
    await answer;
  },
};
