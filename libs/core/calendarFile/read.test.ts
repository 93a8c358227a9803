import {
  sampleFile,
  vAlarm,
  vCalendar,
  vCard,
  vEvent,
} from '../../../test/support/calendarFiles';
import { readFile, readLines } from '../../../test/support/readCalendarFile';
import { anEvent, NOW } from '../../../test/support/records';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';

const START = 'DTSTART:20270614T160000';
const titled = (title, ...lines) => vEvent(`SUMMARY:${title}`, ...lines, START);
const titles = file => readFile(file).events.map(event => event.title);

describe('exports', () => {
  test('Google', () => {
    const { added, skipped } = readFile(sampleFile('google.ics'));
    expect(added).toMatchObject([
      {
        title: 'Flight to İstanbul',
        startAt: '2027-06-14T07:30',
        place: 'Terminal 1, Berlin',
        notes:
          'Passports, tickets; chargers.\nThe café by the gate opens at six.',
        reminders: [{ offsetValue: 3, offsetUnit: 'hours', message: '' }],
        changes: [],
      },
      {
        title: 'Book club',
        startAt: '2027-01-19T18:00',
        repeat: 'none',
        changes: ['repeatDropped'],
      },
      {
        title: 'ذكرى الزواج',
        startAt: '2015-08-22T00:00',
        allDay: true,
        repeat: 'yearly',
        reminders: [{ offsetValue: 7, offsetUnit: 'days', timeOfDay: '09:00' }],
        changes: [],
      },
    ]);
    expect(skipped).toEqual([{ title: 'Dentist', reason: 'cancelled' }]);
  });

  test('Apple', () => {
    expect(readFile(sampleFile('apple.ics')).added).toMatchObject([
      {
        title: 'Concert 🎻',
        startAt: '2027-03-21T00:30',
        reminders: [],
        changes: [],
      },
      {
        startAt: '2000-02-29T00:00',
        repeat: 'yearly',
        yearUnknown: true,
        reminders: [{ offsetValue: 0, timeOfDay: '09:00' }],
        changes: [],
      },
    ]);
  });

  test('Outlook', () => {
    expect(readFile(sampleFile('outlook.ics')).added).toMatchObject([
      {
        title: 'Interview',
        startAt: '2027-02-10T08:00',
        reminders: [{ offsetValue: 1, offsetUnit: 'days', message: '' }],
        changes: [],
      },
      { title: 'Launch', startAt: '2027-07-01T15:00', changes: [] },
      {
        startAt: '2027-05-03T00:00',
        allDay: true,
        categoryId: BUILT_IN_CATEGORIES.holidays.id,
        reminders: [{ offsetValue: 1, timeOfDay: '06:00' }],
        changes: [],
      },
    ]);
  });
});

describe('lines', () => {
  test.each(['\n', '\r', '\r\r\n', '\r\n\r\n'])('may end in %j', end => {
    const file = sampleFile('google.ics').toString();
    expect(readFile(file.replaceAll('\r\n', end))).toEqual(readFile(file));
  });

  test('may be folded inside a character', () => {
    const bytes = Buffer.from(titled('عيد')).toString('latin1');
    const folded = bytes.replace('SUMMARY:\xD8', '$&\r\n ');
    expect(titles(Buffer.from(folded, 'latin1'))).toEqual(['عيد']);
  });

  test('may be in lower case', () => {
    expect(titles(vCalendar(titled('exam')).toLowerCase())).toEqual(['exam']);
  });

  test.each(['\r\n', '\r\n\uFEFF', ''])('files may be joined by %j', joint => {
    const files = [
      vCalendar(titled('A')),
      vCalendar(titled('B')),
      vCard('FN:C', 'BDAY:--0101'),
    ];
    expect(titles(files.join(joint))).toEqual(['A', 'B', 'C']);
  });

  test('a text stays text', () => {
    const title = '{{count}} $t(x) <b> & "a" =41; END:VEVENT';
    expect(readLines(`SUMMARY;LANGUAGE=en:${title}`, START).title).toBe(title);
  });
});

describe('one bad entry does not stop the rest', () => {
  test.each([
    [
      titled('Bad', 'DTSTART:20270230T100000'),
      { reason: 'noSuchDate', date: '2027-02-30' },
    ],
    [
      titled('Bad', 'DTSTART;VALUE=DATE:18991231'),
      { reason: 'outOfRange', date: '1899-12-31' },
    ],
    [
      titled('Bad', 'DTSTART:21501231T233000Z'),
      { reason: 'outOfRange', date: '2151-01-01' },
    ],
    [
      titled('Bad', 'DTSTART:20270614T256000'),
      { reason: 'unreadableDate', date: '20270614T256000' },
    ],
    [
      titled('Bad', 'DTSTART:01/02/2027'),
      { reason: 'unreadableDate', date: '01/02/2027' },
    ],
    [titled('Bad', 'DTSTART:'), { reason: 'noDate' }],
    [vEvent('SUMMARY:Bad'), { reason: 'noDate' }],
    [titled('Bad').replace('END:VEVENT', ''), { reason: 'damaged' }],
    [titled('Bad', 'BEGIN:VALARM'), { reason: 'damaged' }],
    [titled('Bad').replaceAll('VEVENT', 'VTODO'), { reason: 'notAnEvent' }],
  ])('%j', (bad, refusal) => {
    expect(readFile(vCalendar(titled('A'), bad, titled('B')))).toMatchObject({
      added: [{ title: 'A' }, { title: 'B' }],
      skipped: [{ title: 'Bad', ...refusal }],
    });
  });

  test('a cancellation covers its own calendar only', () => {
    const file = `${vCalendar('METHOD:CANCEL', titled('A'))}\n${vCalendar(titled('B'))}`;
    expect(readFile(file)).toMatchObject({
      added: [{ title: 'B' }],
      skipped: [{ title: 'A', reason: 'cancelled' }],
    });
  });
});

describe('a text that changes is named', () => {
  test.each([
    [`SUMMARY:${'a'.repeat(80)}`, { title: 'a'.repeat(80), changes: [] }],
    [
      `SUMMARY:${'a'.repeat(79)}🎉`,
      { title: 'a'.repeat(79), changes: ['titleCut'] },
    ],
    [
      `DESCRIPTION:${'ن'.repeat(5001)}`,
      { notes: 'ن'.repeat(5000), changes: ['notesCut'] },
    ],
    [
      vAlarm('TRIGGER:PT0S', `DESCRIPTION:${'m'.repeat(201)}`),
      { reminders: [{ message: 'm'.repeat(200) }], changes: ['messageCut'] },
    ],
    ['SUMMARY: ', { title: 'Untitled', changes: ['noTitle'] }],
    ['DESCRIPTION:One\r\nand two', { notes: 'One', changes: ['textDamaged'] }],
    ['LOCA TION:Hall', { place: null, changes: ['textDamaged'] }],
    ['LOCATION;ALTREP="open:Hall', { changes: ['textDamaged'] }],
  ])('case %#', (line, expected) => {
    expect(readLines(line, START)).toMatchObject(expected);
  });

  test('bytes that are not UTF-8', () => {
    expect(readFile(Buffer.from(titled('Café'), 'latin1')).added).toMatchObject(
      [{ changes: ['textDamaged'] }],
    );
  });
});

describe('importing twice adds nothing', () => {
  test.each(['google.ics', 'android.vcf'])(
    '%s, after edits and in another zone',
    name => {
      const events = readFile(sampleFile(name)).events.map(event => ({
        ...event,
        title: 'Edited',
      }));
      const again = readFile(sampleFile(name), {
        events,
        at: { now: NOW + 1e10, zone: 'Asia/Tokyo' },
      });
      expect(again.added).toEqual([]);
      expect(
        again.skipped.filter(({ reason }) => reason === 'alreadyAdded'),
      ).toHaveLength(events.length);
    },
  );

  test('ids stay as they are from one version of the app to the next', () => {
    expect(
      readFile(vCalendar(titled('A', 'UID:a'), titled('B'))).events.map(
        ({ id }) => id,
      ),
    ).toEqual([
      '89855c93-9e88-56fc-9ff4-7940ded19710',
      'd9a00f1b-e3f3-562f-a3ad-351e5af67849',
    ]);
  });

  test('an event that was typed in is recognised', () => {
    const events = [anEvent({ title: 'A', startAt: '2027-06-14T16:00' })];
    expect(readFile(titled('A'), { events }).skipped).toEqual([
      { title: 'A', reason: 'alreadyAdded' },
    ]);
  });

  test('a file that repeats itself adds each entry once, in its latest revision', () => {
    const file = vCalendar(
      titled('Old', 'UID:a'),
      titled('New', 'UID:a', 'SEQUENCE:2'),
      titled('No UID'),
    );
    const { added, skipped } = readFile(`${file}\n${file}`);
    expect(added).toMatchObject([{ title: 'New' }, { title: 'No UID' }]);
    expect(skipped.map(({ reason }) => reason)).toEqual(
      Array(4).fill('duplicate'),
    );
  });

  test('different events that share a UID are all kept', () => {
    expect(
      titles(vCalendar(titled('A', 'UID:1'), titled('B', 'UID:1'))),
    ).toEqual(['A', 'B']);
  });
});
