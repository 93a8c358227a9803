import { dayOf } from '../../test/support/schedule';
import { DEFAULT_CATEGORIES } from '../common/models/category';
import { LANGUAGE_CODES } from '../common/models/settings';
import { bestLanguage } from './languages';
import { createLocale } from './locale';

const today = dayOf('2027-01-07');

test('plural rules are the polyfill’s, as on Hermes', () => {
  expect(String(Intl.PluralRules)).not.toContain('[native code]');
});

test.each([
  ['en', [1, 2], ['1 day', '2 days']],
  [
    'ar',
    [0, 1, 2, 3, 11, 100],
    ['٠ يوم', 'يوم واحد', 'يومان', '٣ أيام', '١١ يومًا', '١٠٠ يوم'],
  ],
  ['ru', [1, 2, 5, 21, 22], ['1 день', '2 дня', '5 дней', '21 день', '22 дня']],
  ['pl', [1, 2, 5, 21, 22], ['1 dzień', '2 dni', '5 dni', '21 dni', '22 dni']],
])('%s counts days', (language, counts, expected) => {
  const { t } = createLocale({ language });
  expect(counts.map(count => t('time.days', { count }))).toEqual(expected);
});

test('Polish tells a few hours from many', () => {
  const { t } = createLocale({ language: 'pl' });
  expect([1, 2, 5, 21, 22].map(count => t('time.hours', { count }))).toEqual([
    '1 godzina',
    '2 godziny',
    '5 godzin',
    '21 godzin',
    '22 godziny',
  ]);
});

test.each(LANGUAGE_CODES)(
  '%s keeps Gregorian dates Gregorian, and finds its own texts',
  language => {
    const locale = createLocale({
      language,
      digits: 'latin',
      languageTags: ['ar-SA', 'fa-IR', 'th-TH'],
    });
    expect(locale.dateIn('gregorian', today)).toContain('2027');
    expect(locale.dateIn('hijri', today)).toMatch(/29.*1448|1448.*29/);
  },
);

test.each([
  [{ language: 'fa', languageTags: ['en-US'] }, '۱۲'],
  [{ language: 'ar', languageTags: ['ar-MA'] }, '١٢'],
  [{ language: 'ar', digits: 'latin' }, '12'],
  [{ language: 'bn' }, '১২'],
  [{ language: 'hi' }, '12'],
  [{ language: 'hi', digits: 'native' }, '१२'],
  [{ language: 'en', digits: 'native', languageTags: ['ar-EG'] }, '12'],
])('%j writes twelve as %s', (options, twelve) => {
  const locale = createLocale(options);
  expect(locale.number(12)).toBe(twelve);
  expect(locale.time(12 * 60)).toContain(twelve);
});

test('times follow the phone’s clock, and dates its region', () => {
  const american = createLocale({ uses24Hour: false, languageTags: ['en-US'] });
  expect(american.time(5)).toMatch(/^12:05\sAM$/);
  expect(american.date(today, 'long')).toBe('January 7, 2027');
  expect(createLocale({ languageTags: ['en-US'] }).time(5)).toBe('00:05');
  expect(
    createLocale({ language: 'en', languageTags: ['de-DE'] }).date(
      today,
      'long',
    ),
  ).toBe('7 January 2027');
});

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['pt-BR'], 'pt'],
  [['iw-IL'], 'he'],
  [['eu-ES', 'es-ES'], 'es'],
  [['is-IS'], 'en'],
])('a phone in %j starts in %s', (tags, code) => {
  expect(bestLanguage(tags)).toBe(code);
});

test('a user’s text stays text', () => {
  const title = '{{second}} $t(common.ok) $& <b> & "a"';
  expect(createLocale({}).pair(title, 'x')).toBe(`${title} · x`);
});

test('text that runs the other way is fenced off, line by line', () => {
  expect(createLocale({ language: 'ar' }).isolate('Go!\nNow')).toBe(
    '\u2068Go!\u2069\n\u2068Now\u2069',
  );
  expect(createLocale({}).pair('رحلة', '3d')).toBe('\u2068رحلة\u2069 · 3d');
});

test('a built-in category follows the language until it is renamed', () => {
  const { categoryName } = createLocale({ language: 'ar' });
  expect(categoryName(DEFAULT_CATEGORIES[1])).toBe('رحلات');
  expect(categoryName({ ...DEFAULT_CATEGORIES[1], name: 'Away' })).toBe('Away');
});

test.each([
  [{ days: 5, hours: 23, minutes: 0 }, '5d ago'],
  [{ days: 0, hours: 3, minutes: 59 }, '3h ago'],
  [{ days: 0, hours: 0, minutes: 12 }, '12m ago'],
])('a past row shows the largest unit of %j', (duration, text) => {
  expect(createLocale({}).countdown({ kind: 'elapsed', ...duration })).toBe(
    text,
  );
});
