import { someData } from '../../../test/backup/zips';
import {
  aChecklistItem,
  anEvent,
  anId,
  aReminder,
} from '../../../test/support/records';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';
import { writeBackup } from './format';
import { readBackup } from './read';

const event = anEvent({
  reminders: [aReminder()],
  checklist: [aChecklistItem({ text: 'Pen' }), aChecklistItem({ text: 'ID' })],
});
const data = someData({ events: [event] });

function edited(edit) {
  const file = JSON.parse(writeBackup(data));
  edit(file);
  return JSON.stringify(file);
}

function problemIn(text) {
  try {
    return readBackup(text);
  } catch (error) {
    return error.problem;
  }
}

test('reads a file saved again with a byte-order mark, CRLF and unknown fields', () => {
  const text = edited(file => {
    file.app = 'Daymoon';
    file.events[0].mood = 'calm';
  }).replaceAll(',"', ',\r\n"');
  expect(readBackup(`\ufeff${text}\r\n`)).toEqual(data);
});

test('drops the ids that another phone gave its notifications and entries', () => {
  const text = edited(file => {
    file.events[0].deviceCalendarEventId = '17';
    file.reminders[0].scheduledNotificationId = 'abc';
  });
  expect(readBackup(text)).toEqual(data);
});

test('orders a checklist by position', () => {
  expect(readBackup(edited(file => file.checklists.reverse()))).toEqual(data);
});

test('takes only the preferences that it knows', () => {
  const settings = {
    theme: 'night',
    accent: 'mauve',
    aiConsent: true,
    onboarded: false,
  };
  expect(
    readBackup(edited(file => (file.settings = settings))).preferences,
  ).toStrictEqual({ theme: 'night' });
  expect(
    readBackup(edited(file => delete file.settings)).preferences,
  ).toStrictEqual({});
});

test('knows a built-in category under another id', () => {
  const id = anId();
  const read = readBackup(
    edited(file => {
      file.categories = [{ id, name: 'Trips', color: '#000', builtIn: true }];
      file.events[0].categoryId = id;
    }),
  );
  expect(read.categories).toMatchObject([{ id: BUILT_IN_CATEGORIES.trips.id }]);
  expect(read.events[0].categoryId).toBe(BUILT_IN_CATEGORIES.trips.id);
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a cut-off file', writeBackup(data).slice(0, -9), 'notJson'],
  [
    'text that was not UTF-8',
    writeBackup(data).replace('Pen', 'Caf\ufffd'),
    'notJson',
  ],
  ['null', 'null', 'notBackup'],
  ['another app’s list', '[{"title":"Exam"}]', 'notBackup'],
  ['another app’s versioned file', '{"version":3,"items":[]}', 'notBackup'],
  ['a newer version', '{"version":2,"events":[1]}', 'newer'],
])('refuses %s', (_, text, kind) => {
  expect(problemIn(text)).toEqual({ kind });
});

test.each([
  ['title', '', 'invalidRecord'],
  ['repeat', 'hourly', 'invalidRecord'],
  ['startAt', '2027-02-30T09:00', 'noSuchDate'],
  ['startAt', '1899-12-31T09:00', 'outOfRange'],
  ['backgroundUri', '../events.db', 'invalidRecord'],
  ['backgroundUri', '..', 'invalidRecord'],
  ['backgroundUri', '/documents/a.jpg', 'invalidRecord'],
  ['backgroundUri', 'a\\b.jpg', 'invalidRecord'],
  ['backgroundUri', 'https://example.invalid/a.jpg', 'invalidRecord'],
])('names an event whose %s is "%s"', (field, value, kind) => {
  expect(problemIn(edited(file => (file.events[0][field] = value)))).toEqual({
    kind,
    where: `events[0].${field} = ${JSON.stringify(value)}`,
  });
});

test.each([
  ['events[1].id', file => file.events.push(file.events[0])],
  ['reminders[0].eventId', file => (file.reminders[0].eventId = anId())],
  ['checklists', file => delete file.checklists],
  ['version', file => (file.version = '1')],
  ['events[0].hijriDate', file => (file.events[0].calendar = 'hijri')],
  ['events[0].notes', file => (file.events[0].notes = 'n'.repeat(5001))],
])('names a fault at %s, briefly', (place, edit) => {
  const { where } = problemIn(edited(edit));
  expect(where.split(' = ')[0]).toBe(place);
  expect(where.length).toBeLessThan(70);
});

test('refuses too many events before looking at any', () => {
  const text = edited(file => (file.events = Array(10_001).fill(0)));
  expect(problemIn(text)).toEqual({ kind: 'overLimit', limit: 'events' });
});
