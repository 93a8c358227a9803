import { vAlarm } from '../../../test/support/calendarFiles';
import { readLines } from '../../../test/support/readCalendarFile';

const timed = (...lines) =>
  readLines('DTSTART:20270614T160000Z', 'DTEND:20270614T170000Z', ...lines);
const allDay = (...lines) => readLines('DTSTART;VALUE=DATE:20270614', ...lines);

test.each([
  [':PT0S', 0, 'minutes', []],
  [':-PT90M', 90, 'minutes', []],
  [':-PT120M', 2, 'hours', []],
  [':-P1DT12H', 36, 'hours', []],
  [':-P2W', 14, 'days', []],
  [':-P999D', 999, 'days', []],
  [';RELATED=END:-PT75M', 15, 'minutes', []],
  [';VALUE=DATE-TIME:20270614T130000Z', 3, 'hours', []],
  [':-PT30S', 1, 'minutes', ['alarmRounded']],
  [':-PT1000M', 17, 'hours', ['alarmRounded']],
])('TRIGGER%s is %d %s before', (rest, offsetValue, offsetUnit, changes) => {
  expect(timed(vAlarm(`TRIGGER${rest}`))).toMatchObject({
    reminders: [{ offsetValue, offsetUnit }],
    changes,
  });
});

test.each([
  [':PT9H', 0, '09:00'],
  [':-PT15H', 1, '09:00'],
  [':-PT10M', 1, '23:50'],
  [':-P1W', 7, '00:00'],
  [';RELATED=END:-PT6H', 0, '18:00'],
  [';VALUE=DATE-TIME:20270612T060000Z', 2, '08:00'],
  [';VALUE=DATE-TIME:20270314T070000Z', 92, '08:00'],
])(
  'on an all-day event, TRIGGER%s is %d days before at %s',
  (rest, offsetValue, timeOfDay) => {
    expect(allDay(vAlarm(`TRIGGER${rest}`))).toMatchObject({
      reminders: [{ offsetValue, offsetUnit: 'days', timeOfDay }],
      changes: [],
    });
  },
);

test.each([
  ['after the start', timed, [vAlarm('TRIGGER:PT5M')]],
  ['after the day', allDay, [vAlarm('TRIGGER:P1D')]],
  ['too early', timed, [vAlarm('TRIGGER:-P1000D')]],
  ['unreadable', timed, [vAlarm('TRIGGER:soon')]],
  ['without a time', timed, [vAlarm('ACTION:DISPLAY')]],
  [
    'at one fixed time in a repeat',
    timed,
    ['RRULE:FREQ=YEARLY', vAlarm('TRIGGER;VALUE=DATE-TIME:20270614T130000Z')],
  ],
])('an alarm that is %s is named, and its event kept', (_, read, lines) => {
  expect(read(...lines)).toMatchObject({
    reminders: [],
    changes: ['alarmDropped'],
  });
});

test('an alarm keeps a message of its own, and lends its event nothing', () => {
  expect(
    timed(
      vAlarm('TRIGGER:-PT5M', 'SUMMARY:Mail', 'DESCRIPTION:Leave now'),
      vAlarm('TRIGGER:-PT9M', 'DESCRIPTION:Exam'),
    ),
  ).toMatchObject({
    title: 'Exam',
    notes: '',
    reminders: [{ message: 'Leave now' }, { message: '' }],
  });
});
