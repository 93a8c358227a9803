import { vCalendar, vEvent } from '../../../test/support/calendarFiles';
import { readFile, readLines } from '../../../test/support/readCalendarFile';

const observance = (kind, start, from, to, ...lines) =>
  [
    `BEGIN:${kind}`,
    `DTSTART:${start}`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    ...lines,
    `END:${kind}`,
  ].join('\n');
const vTimezone = (name, ...parts) =>
  ['BEGIN:VTIMEZONE', `TZID:${name}`, ...parts, 'END:VTIMEZONE'].join('\n');
const fixedZone = (name, offset) =>
  vTimezone(name, observance('STANDARD', '16010101T000000', offset, offset));
const eventIn = (zone, time) =>
  vEvent(`SUMMARY:${zone}`, `DTSTART;TZID="${zone}":${time}`);

test.each([
  [':20270614T160000', '2027-06-14T16:00'],
  [':20270328T023000', '2027-03-28T02:30'],
  [':20270614T230000Z', '2027-06-15T01:00'],
  [':20270114T160059Z', '2027-01-14T17:00'],
  [':2027-06-14T16:00:00+03:00', '2027-06-14T15:00'],
  [';TZID=Asia/Tokyo:20270614T160000Z', '2027-06-14T18:00'],
  [';TZID=Asia/Kolkata:20270614T160000', '2027-06-14T12:30'],
  [';TZID=Pacific Standard Time:20270614T090000', '2027-06-14T18:00'],
  [';TZID="GMT Standard Time":20270614T090000', '2027-06-14T10:00'],
  [
    ';TZID=/mozilla.org/20050126_1/America/New_York:20270614T090000',
    '2027-06-14T15:00',
  ],
  [';TZID=GMT+05:30:20270614T160000', '2027-06-14T12:30'],
  [';TZID=Etc/GMT+5:20270614T090000', '2027-06-14T16:00'],
  [';VALUE=DATE:20270614T000000Z', '2027-06-14T00:00'],
  [';VALUE=DATE;TZID=Pacific/Auckland:20270614', '2027-06-14T00:00'],
])('in Berlin, DTSTART%s is %s', (rest, startAt) => {
  expect(readLines(`DTSTART${rest}`)).toMatchObject({ startAt, changes: [] });
});

test.each(['Mars/Olympus', 'BST', 'constructor', '(UTC-05:00) Eastern Time'])(
  'the unknown zone %s keeps the time, and is named',
  zone => {
    expect(readLines(`DTSTART;TZID=${zone}:20270614T160000`)).toMatchObject({
      startAt: '2027-06-14T16:00',
      changes: ['unknownZone'],
    });
  },
);

test('a zone that the file defines agrees with the real one, also around its changes', () => {
  const eastern = vTimezone(
    'Eastern\\, US',
    observance(
      'DAYLIGHT',
      '19870405T020000',
      '-0500',
      '-0400',
      'RRULE:FREQ=YEARLY;BYMONTH=4;BYDAY=1SU;UNTIL=20060402T070000Z',
    ),
    observance(
      'STANDARD',
      '20041031T020000',
      '-0400',
      '-0500',
      'RDATE:20051030T020000,20061029T020000',
    ),
    observance(
      'DAYLIGHT',
      '20070311T020000',
      '-0500',
      '-0400',
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU',
    ),
    observance(
      'STANDARD',
      '20071104T020000',
      '-0400',
      '-0500',
      'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
    ),
  );
  // prettier-ignore
  const times = [
    '19870101T120000', '20060320T120000', '20060701T120000', '20061101T120000',
    '20270101T120000', '20270314T015900', '20270314T023000', '20270314T030000',
    '20271107T013000', '20271107T020000', '21000701T120000',
  ];
  const startsIn = zone =>
    readFile(
      vCalendar(...times.map(time => eventIn(zone, time)), eastern),
    ).events.map(event => event.startAt);
  expect(startsIn('Eastern, US')).toHaveLength(times.length);
  expect(startsIn('Eastern, US')).toEqual(startsIn('America/New_York'));
});

test('each calendar in a file has its own zones', () => {
  const file = [
    vCalendar(
      fixedZone('Custom', '+0300'),
      eventIn('Custom', '20270110T120000'),
    ),
    vCalendar(
      fixedZone('Custom', '-0330'),
      eventIn('Custom', '20270111T120000'),
    ),
  ].join('\n');
  expect(readFile(file).added).toMatchObject([
    { startAt: '2027-01-10T10:00' },
    { startAt: '2027-01-11T16:30' },
  ]);
});

test.each([vTimezone('Custom'), fixedZone('Custom', 'east')])(
  'a definition that cannot be read is not taken for UTC: %#',
  zone => {
    expect(
      readFile(vCalendar(zone, eventIn('Custom', '20270110T120000'))).added,
    ).toMatchObject([
      { startAt: '2027-01-10T12:00', changes: ['unknownZone'] },
    ]);
  },
);
