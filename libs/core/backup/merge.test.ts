import { someData } from '../../../test/backup/zips';
import {
  aChecklistItem,
  anEvent,
  anId,
  aReminder,
} from '../../../test/support/records';
import { DEFAULT_CATEGORIES } from '../../common/models/category';
import { planImport } from './merge';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';
const NOTHING = {
  added: 0,
  updated: 0,
  kept: 0,
  removed: 0,
  photoMissing: 0,
  calendarOff: 0,
};

const plan = (mode, phone, file, photos = {}) =>
  planImport(someData(phone), {
    mode,
    file: someData(file),
    photoNames: new Map(Object.entries(photos)),
  });

test('a merge takes the later event whole, with its reminders, checklist and photo', () => {
  const stale = anEvent({
    reminders: [aReminder()],
    checklist: [aChecklistItem()],
    backgroundUri: 'old.jpg',
  });
  const newer = anEvent({
    id: stale.id,
    updatedAt: LATER,
    reminders: [aReminder()],
    backgroundUri: 'new.jpg',
  });
  const ticked = anEvent({ checklist: [aChecklistItem({ done: true })] });
  const unticked = anEvent({
    id: ticked.id,
    updatedAt: EARLIER,
    checklist: [aChecklistItem()],
  });
  const [onlyHere, onlyThere] = [anEvent(), anEvent()];

  const { data, summary } = plan(
    'merge',
    { events: [stale, ticked, onlyHere] },
    { events: [onlyThere, unticked, newer], preferences: { theme: 'night' } },
    { 'new.jpg': 'new.jpg' },
  );
  expect(data.events).toEqual([newer, ticked, onlyHere, onlyThere]);
  expect(data.preferences).toEqual({});
  expect(summary).toEqual({ ...NOTHING, added: 1, updated: 1, kept: 2 });
});

test('a merge compares instants, not their text, and a tie keeps the phone’s', () => {
  const own = anEvent({ updatedAt: '2027-01-07T12:00:00Z' });
  const other = {
    ...own,
    title: 'Other',
    updatedAt: '2027-01-07T15:00:00+03:00',
  };
  expect(
    plan('merge', { events: [own] }, { events: [other] }).data.events[0],
  ).toBe(own);
});

test('a replace takes the file’s events, older ones too, and its preferences', () => {
  const [same, changed, gone] = [anEvent(), anEvent(), anEvent()];
  const file = {
    events: [same, { ...changed, updatedAt: EARLIER }, anEvent()],
    categories: [],
    preferences: { theme: 'night' },
  };
  const { data, summary } = plan(
    'replace',
    { events: [same, changed, gone] },
    file,
  );
  expect(data).toEqual(someData(file));
  expect(summary).toEqual({
    ...NOTHING,
    added: 1,
    updated: 1,
    kept: 1,
    removed: 1,
  });
});

describe.each(['merge', 'replace'])('a %s', mode => {
  test('keeps this phone’s calendar links, and turns the others off', () => {
    const linked = anEvent({
      addToDeviceCalendar: true,
      deviceCalendarEventId: '7',
    });
    const events = [
      anEvent({ id: linked.id, updatedAt: LATER }),
      anEvent({ addToDeviceCalendar: true }),
    ];
    const { data, summary } = plan(mode, { events: [linked] }, { events });
    expect(data.events).toMatchObject([
      {
        addToDeviceCalendar: true,
        deviceCalendarEventId: '7',
        updatedAt: LATER,
      },
      { addToDeviceCalendar: false, deviceCalendarEventId: null },
    ]);
    expect(summary.calendarOff).toBe(1);
  });

  test('reports a missing photo, unless the event has it on this phone', () => {
    const own = anEvent({ backgroundUri: 'a.jpg' });
    const events = [
      { ...own, updatedAt: LATER },
      anEvent({ backgroundUri: 'a.jpg' }),
    ];
    const { data, summary } = plan(mode, { events: [own] }, { events });
    expect(data.events.map(event => event.backgroundUri)).toEqual([
      'a.jpg',
      null,
    ]);
    expect(summary.photoMissing).toBe(1);
  });

  test('brings back a photo that an earlier import lacked', () => {
    const whole = anEvent({ backgroundUri: 'a.jpg' });
    const phone = { events: [{ ...whole, backgroundUri: null }] };
    const { data, summary } = plan(
      mode,
      phone,
      { events: [whole] },
      { 'a.jpg': 'a.jpg' },
    );
    expect(data.events).toEqual([whole]);
    expect(summary).toEqual({ ...NOTHING, updated: 1 });
  });

  test('clears a category that does not exist', () => {
    const events = [anEvent({ categoryId: anId() })];
    expect(plan(mode, {}, { events }).data.events[0].categoryId).toBeNull();
  });
});

test('a merge doubles no category, and keeps the changes of both sides', () => {
  const [first, second] = DEFAULT_CATEGORIES;
  const added = { id: anId(), name: 'Work', color: '#000', builtIn: false };
  const { data } = plan(
    'merge',
    { categories: [{ ...first, name: 'Mine' }, second] },
    {
      categories: [
        { ...first, name: 'Theirs' },
        { ...second, color: '#111' },
        added,
      ],
    },
  );
  expect(data.categories).toEqual([
    { ...first, name: 'Mine' },
    { ...second, color: '#111' },
    added,
  ]);
});

test('a merge unites achievements, each with its earliest unlock', () => {
  const list = unlocks =>
    Object.entries(unlocks).map(([key, unlockedAt]) => ({ key, unlockedAt }));
  const { data } = plan(
    'merge',
    { achievements: list({ a: LATER, b: EARLIER, c: null }) },
    { achievements: list({ a: EARLIER, b: null, c: LATER, d: LATER }) },
  );
  expect(data.achievements).toEqual(
    list({ a: EARLIER, b: EARLIER, c: LATER, d: LATER }),
  );
});

test('a merge may reach 10,000 events, and not pass them', () => {
  const events = Array.from({ length: 10_000 }, () => anEvent());
  expect(
    plan('merge', { events: events.slice(0, 6000) }, { events }).summary.added,
  ).toBe(4000);
  expect(() => plan('merge', { events: [anEvent()] }, { events })).toThrow(
    'overLimit: events',
  );
});
