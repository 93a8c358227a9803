import { vCalendar, vEvent } from '../../../test/support/calendarFiles';
import { readFile, readLines } from '../../../test/support/readCalendarFile';

const allDay = (date, rule, ...lines) =>
  readLines(
    `DTSTART;VALUE=DATE:${date.replaceAll('-', '')}`,
    `RRULE:${rule}`,
    ...lines,
  );

const ALL_WEEK = 'BYDAY=SU,MO,TU,WE,TH,FR,SA';

test.each([
  ['2026-09-01', 'FREQ=DAILY', 'daily'],
  ['2026-09-01', `FREQ=WEEKLY;${ALL_WEEK}`, 'daily'],
  ['2026-09-01', 'FREQ=WEEKLY;INTERVAL=1;BYDAY=TU;WKST=SU', 'weekly'],
  ['2026-09-01', 'FREQ=DAILY;INTERVAL=7', 'weekly'],
  ['2026-09-15', 'FREQ=MONTHLY;BYMONTHDAY=15', 'monthly'],
  ['2026-08-31', 'FREQ=MONTHLY;BYMONTHDAY=-1', 'monthly'],
  ['2026-08-31', `FREQ=MONTHLY;${ALL_WEEK};BYSETPOS=-1`, 'monthly'],
  ['2026-09-30', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', 'monthly'],
  ['2026-08-31', 'freq=yearly;', 'yearly'],
  ['2026-09-15', 'FREQ=MONTHLY;INTERVAL=12', 'yearly'],
  ['2026-09-15', 'FREQ=YEARLY;BYMONTHDAY=15;BYMONTH=9', 'yearly'],
  ['2026-09-15', 'FREQ=YEARLY;UNTIL=45001231T000000Z', 'yearly'],
  ['2026-09-15', 'FREQ=YEARLY;COUNT=999', 'yearly'],
  ['2024-02-29', 'RSCALE=GREGORIAN;FREQ=YEARLY;SKIP=BACKWARD', 'yearly'],
])('from %s, %s is exactly %s', (date, rule, repeat) => {
  expect(allDay(date, rule)).toMatchObject({
    startAt: `${date}T00:00`,
    repeat,
    changes: [],
  });
});

test.each([
  ['2026-08-31', 'FREQ=MONTHLY', 'monthly', ['shortMonths']],
  ['2026-09-29', 'FREQ=MONTHLY;BYMONTHDAY=29', 'monthly', ['shortMonths']],
  ['2024-02-29', 'FREQ=YEARLY', 'yearly', ['shortMonths']],
  [
    '2020-02-29',
    'FREQ=YEARLY;COUNT=3',
    'yearly',
    ['repeatEndless', 'shortMonths'],
  ],
  ['2027-01-01', 'FREQ=DAILY;COUNT=7', 'daily', ['repeatEndless']],
  ['2027-01-01', 'FREQ=DAILY;COUNT=6', 'none', ['repeatEnded']],
  ['2026-09-01', 'FREQ=WEEKLY;UNTIL=20270112', 'weekly', ['repeatEndless']],
  ['2026-09-01', 'FREQ=WEEKLY;UNTIL=20270111', 'none', ['repeatEnded']],
  ['2027-09-01', 'FREQ=WEEKLY;UNTIL=20270907', 'none', []],
  ['2027-09-01', 'FREQ=WEEKLY;INTERVAL=3;COUNT=1', 'none', []],
])('from %s, %s becomes %s and names %j', (date, rule, repeat, changes) => {
  expect(allDay(date, rule)).toMatchObject({
    startAt: `${date}T00:00`,
    repeat,
    changes,
  });
});

test.each([
  ['2026-09-01', 'FREQ=WEEKLY;INTERVAL=2', '2027-01-19'],
  ['2027-09-01', 'FREQ=WEEKLY;INTERVAL=2', '2027-09-01'],
  ['2026-09-01', 'FREQ=WEEKLY;BYDAY=TU, FR', '2027-01-08'],
  ['2026-09-01', 'FREQ=WEEKLY;BYDAY=MO', '2027-01-11'],
  ['2026-09-01', 'FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', '2027-01-07'],
  ['2026-09-30', 'FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31'],
  ['2026-09-30', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29'],
  ['2010-05-09', 'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', '2027-05-09'],
  ['2020-07-24', 'FREQ=YEARLY;INTERVAL=4', '2028-07-24'],
  // These have ended, never happen, or cannot be followed.
  ['2026-09-01', 'FREQ=WEEKLY;INTERVAL=2;COUNT=10', '2026-09-01'],
  ['2026-09-01', 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270118', '2026-09-01'],
  ['2026-09-01', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', '2026-09-01'],
  ['2026-09-01', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', '2026-09-01'],
  ['2026-09-01', 'FREQ=DAILY;BYHOUR=9,17', '2026-09-01'],
  ['2026-09-01', 'FREQ=YEARLY;BYWEEKNO=36', '2026-09-01'],
  ['2026-09-01', 'FREQ=SECONDLY', '2026-09-01'],
  ['2026-09-01', 'RSCALE=HEBREW;FREQ=YEARLY', '2026-09-01'],
  ['2026-09-01', 'FREQ=DAILY;UNTIL=soon', '2026-09-01'],
  ['2026-09-01', 'YM1 9 #0', '2026-09-01'],
])('from %s, %s is added once, on %s', (date, rule, kept) => {
  expect(allDay(date, rule)).toMatchObject({
    startAt: `${kept}T00:00`,
    repeat: 'none',
    changes: ['repeatDropped'],
  });
});

test('an Umm al-Qura rule makes a Hijri event', () => {
  expect(
    allDay('2027-02-08', 'RSCALE=ISLAMIC-UMALQURA;FREQ=YEARLY;BYMONTH=9'),
  ).toMatchObject({
    calendar: 'hijri',
    hijriDate: { y: 1448, m: 9, d: 1 },
    repeat: 'yearly',
    changes: [],
  });
});

describe('exceptions', () => {
  test.each(['EXDATE', 'RDATE'])('%s is named', name => {
    expect(
      allDay('2026-09-01', 'FREQ=WEEKLY', `${name};VALUE=DATE:20270119`),
    ).toMatchObject({ repeat: 'weekly', changes: ['exceptions'] });
  });

  test('the date that is kept is not one that was left out', () => {
    expect(
      allDay(
        '2026-09-01',
        'FREQ=WEEKLY;INTERVAL=2',
        'EXDATE;VALUE=DATE:20270119,20270202',
      ).startAt,
    ).toBe('2027-02-16T00:00');
  });

  test('a list of dates gives its next one', () => {
    expect(
      readLines('DTSTART:20260405', 'RDATE;VALUE=DATE:20280416,20270328'),
    ).toMatchObject({
      startAt: '2027-03-28T00:00',
      changes: ['repeatDropped'],
    });
  });

  test('a moved occurrence is an event of its own', () => {
    const file = vCalendar(
      vEvent(
        'UID:a',
        'SUMMARY:Late',
        'RECURRENCE-ID:20270119T180000',
        'DTSTART:20270120T190000',
      ),
      vEvent(
        'UID:a',
        'SUMMARY:Off',
        'RECURRENCE-ID:20270126T180000',
        'STATUS:CANCELLED',
      ),
      vEvent(
        'UID:a',
        'SUMMARY:Class',
        'DTSTART:20260901T180000',
        'RRULE:FREQ=WEEKLY',
      ),
    );
    expect(readFile(file)).toMatchObject({
      added: [
        {
          title: 'Late',
          startAt: '2027-01-20T19:00',
          repeat: 'none',
          changes: [],
        },
        { title: 'Class', repeat: 'weekly', changes: ['exceptions'] },
      ],
      skipped: [{ title: 'Off', reason: 'cancelled' }],
    });
  });
});

test.each([
  [
    'Europe/London:20270112T233000',
    'FREQ=WEEKLY;BYDAY=TU',
    '2027-01-13T00:30',
    'weekly',
    [],
  ],
  [
    'America/New_York:20270112T090000',
    'FREQ=WEEKLY',
    '2027-01-12T15:00',
    'weekly',
    ['timeDrifts'],
  ],
  [
    'America/New_York:20270704T090000',
    'FREQ=YEARLY',
    '2027-07-04T15:00',
    'yearly',
    [],
  ],
  [
    'Europe/Athens:20270215T003000',
    'FREQ=MONTHLY',
    '2027-02-14T23:30',
    'monthly',
    [],
  ],
  [
    'Europe/Athens:20270301T003000',
    'FREQ=MONTHLY',
    '2027-02-28T23:30',
    'none',
    ['repeatDropped'],
  ],
  [
    'Asia/Tokyo:20270201T080000',
    'FREQ=DAILY;UNTIL=20270201T225959Z',
    '2027-02-01T00:00',
    'none',
    [],
  ],
])(
  'in Berlin, %s with %s starts at %s',
  (start, rule, startAt, repeat, changes) => {
    expect(readLines(`DTSTART;TZID=${start}`, `RRULE:${rule}`)).toMatchObject({
      startAt,
      repeat,
      changes,
    });
  },
);
