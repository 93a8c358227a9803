import {
  BUILT_IN_CATEGORIES,
  builtInKeyOf,
  type Category,
} from '../common/models/category';
import type { EventRecord } from '../common/models/event';
import type { Preferences } from '../common/models/settings';
import type { Region } from '../common/services/system';
import type { Day } from '../core/calendar/days';
import { ageOn } from '../core/events/age';
import { latinDigits } from '../core/text/digits';
import { dateFormats } from './dates';
import { isolate } from './direction';
import { durationFormats } from './durations';
import { bestLanguage, LANGUAGES, regionalTag } from './languages';
import { createTranslator } from './translator';

type LocaleOptions = Partial<
  Pick<Preferences, 'language' | 'digits' | 'hijriShift'> &
    Pick<Region, 'uses24Hour' | 'languageTags'>
>;

/** Smaller numbers stay ungrouped, since they may be years. */
const GROUPED_FROM = 10_000;

/** Everything that turns the app's values into one language's text. */
export function createLocale(options: LocaleOptions) {
  const { hijriShift = 0, uses24Hour = true, languageTags = [] } = options;
  const code = options.language ?? bestLanguage(languageTags);
  const { typeface, firstWeekday, rtl = false, digits: own } = LANGUAGES[code];
  const tag = regionalTag(code, languageTags);
  const nativeDigits =
    !!own && (options.digits ? options.digits === 'native' : own.usual);

  // iOS ignores the numbering system that it is asked for, so any may come in.
  const digits = (text: string) =>
    nativeDigits
      ? latinDigits(text).replace(/\d/g, digit => own.set[+digit])
      : latinDigits(text);
  const number = (value: number) =>
    digits(
      value < GROUPED_FROM
        ? String(value)
        : value.toLocaleString(`${tag}-u-nu-latn`),
    );
  const i18n = createTranslator(code, value =>
    typeof value === 'number' ? number(value) : isolate(String(value), rtl),
  );
  const t = i18n.getFixedT(code);

  return {
    code,
    tag,
    rtl,
    typeface,
    firstWeekday,
    uses24Hour,
    nativeDigits,
    i18n,
    t,
    digits,
    number,
    isolate: (text: string) => isolate(text, rtl),
    /** Joins the parts that are there with the language's comma. */
    list: (parts: (string | false | null | undefined)[]) =>
      parts.filter(Boolean).join(t('common.separator')),
    /** Sets a second fact beside the first, if there is one. */
    pair: (first: string, second?: string | null) =>
      second ? t('common.pair', { first, second }) : first,
    categoryName({ id, name }: Category) {
      const key = builtInKeyOf(id);
      return key && BUILT_IN_CATEGORIES[key].name === name
        ? t(`builtInCategories.${key}`)
        : name;
    },
    /** "Turns 30" or "30 years", where the event has such a number on that day. */
    age(event: EventRecord, day: Day) {
      const count = ageOn(day, event, hijriShift);
      const birthday =
        !event.categoryId || builtInKeyOf(event.categoryId) === 'birthdays';
      return count === null
        ? null
        : t(birthday ? 'event.turns' : 'event.years', { count });
    },
    ...dateFormats({ t, tag, uses24Hour, hijriShift, digits }),
    ...durationFormats(t),
  };
}

export type Locale = ReturnType<typeof createLocale>;
