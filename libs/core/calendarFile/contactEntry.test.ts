import { sampleFile, vCard } from '../../../test/support/calendarFiles';
import { readFile } from '../../../test/support/readCalendarFile';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';

const birthdays = file =>
  readFile(file).events.map(({ title, startAt, yearUnknown }) => [
    title,
    startAt.slice(yearUnknown ? 5 : 0, 10),
  ]);

test.each([
  [
    'android.vcf',
    [
      ['أحمد بن عبد الرحمن', '1997-01-26'],
      ['Ada Okafor', '05-17'],
    ],
  ],
  [
    'apple.vcf',
    [
      ['José García', '11-03'],
      ['Sam Lee, Jr.', '1988-02-29'],
    ],
  ],
  ['outlook.vcf', [['Jürgen Müller', '1975-09-30']]],
])('%s', (name, expected) => {
  expect(birthdays(sampleFile(name))).toEqual(expected);
});

test('a birthday is a yearly all-day event, and takes nothing else from its card', () => {
  const card = vCard('FN:Sam', 'BDAY:19900517', 'NOTE:Door code 1234');
  expect(readFile(card).added).toMatchObject([
    {
      allDay: true,
      repeat: 'yearly',
      categoryId: BUILT_IN_CATEGORIES.birthdays.id,
      icon: 'gift',
      notes: '',
      changes: [],
    },
  ]);
  expect(readFile(card, { categories: [] }).added).toMatchObject([
    { categoryId: null },
  ]);
});

test.each([
  ['BDAY:--0229', '02-29'],
  ['BDAY:0000-05-17', '05-17'],
  ['BDAY:16040517', '05-17'],
  ['BDAY;X-APPLE-OMIT-YEAR=1900:1900-05-17', '05-17'],
  ['BDAY;X-APPLE-OMIT-YEAR=1604:1990-05-17', '1990-05-17'],
  ['BDAY:1990-05-17T23:30:00-08:00', '1990-05-17'],
  ['BDAY:١٩٩٠-٠٥-١٧', '1990-05-17'],
  ['item2.BDAY:1990-05-17', '1990-05-17'],
  ['BDAY;ALTID=1;VALUE=text:May\nBDAY;ALTID=1:19900517', '1990-05-17'],
])('%j is %s', (line, date) => {
  expect(birthdays(vCard('FN:Sam', line))).toEqual([['Sam', date]]);
});

test.each([
  ['BDAY:', { reason: 'noBirthday' }],
  ['TEL:1', { reason: 'noBirthday' }],
  ['BDAY:1990-02-29', { reason: 'noSuchDate', date: '1990-02-29' }],
  ['BDAY:--0230', { reason: 'noSuchDate', date: '--0230' }],
  ['BDAY:1815-12-10', { reason: 'outOfRange', date: '1815-12-10' }],
  ['BDAY:1990-05', { reason: 'unreadableDate', date: '1990-05' }],
  ['BDAY:01.02.1990', { reason: 'unreadableDate', date: '01.02.1990' }],
  [
    'BDAY;CALSCALE=chinese:19900423',
    { reason: 'unreadableDate', date: '19900423' },
  ],
])('%s is skipped', (line, refusal) => {
  expect(readFile(vCard('FN:Sam', line))).toMatchObject({
    added: [],
    skipped: [{ title: 'Sam', ...refusal }],
  });
});

test.each([
  ['N:Lee;Sam;J.;Dr;', 'Dr Sam J. Lee'],
  ['FN:\nN:;;;;\nORG:Bakery;Sales', 'Bakery'],
  ['FN;QUOTED-PRINTABLE:Zo=C3=AB=\n Lee', 'Zoë Lee'],
  ['FN;QUOTED-PRINTABLE:Zo=C3= \n=AB ', 'Zoë'],
  ['FN;PREF;CHARSET=UTF-8;QUOTED-PRINTABLE:Zo=C3=AB', 'Zoë'],
  ['FN;CHARSET=windows-1256;ENCODING=QUOTED-PRINTABLE:=E4=E6=D1', 'نور'],
  ['N;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=94=5C;=89=D4', '花 能'],
  ['FN;ENCODING=QUOTED-PRINTABLE:100% =3D=\n=41=\n', '100% =A'],
])('%j is the name %s', (line, name) => {
  expect(birthdays(vCard(line, 'BDAY:--0517'))).toEqual([[name, '05-17']]);
});
