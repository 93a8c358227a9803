import type { AiReply } from '../../libs/common/models/aiReply';
import type { Today } from '../../libs/common/models/aiRequest';
import type { BuiltInCategoryKey } from '../../libs/common/models/category';
import type { Repeat } from '../../libs/common/models/event';
import { dayToGregorian, weekdayOf } from '../../libs/core/calendar/days';
import { dateToDay } from '../../libs/core/calendar/months';
import { parseDate, timeText } from '../../libs/core/calendar/wallText';

type Draft = AiReply<'draft'>;

/** Twelve Gregorian months, then twelve Hijri ones. */
// prettier-ignore
const MONTHS = [
  'jan(?:uary)?', 'feb(?:ruary)?', 'mar(?:ch)?', 'apr(?:il)?', 'may', 'june?', 'july?',
  'aug(?:ust)?', 'sep(?:tember)?', 'oct(?:ober)?', 'nov(?:ember)?', 'dec(?:ember)?',
  'muharram', 'safar', 'rabi al-awwal', 'rabi al-thani', 'jumada al-ula', 'jumada al-akhirah',
  'rajab', 'shaban', 'ramadan', 'shawwal', 'dhu al-qadah', 'dhu al-hijjah',
];
const WEEKDAYS = ['sun', 'mon', 'tues', 'wednes', 'thurs', 'fri', 'satur'];
const REPEATS: [Repeat, string][] = [
  ['daily', 'every day|daily'],
  ['weekly', 'every week|weekly'],
  ['monthly', 'every month|monthly'],
  ['yearly', 'every year|yearly'],
];
const CATEGORIES: [BuiltInCategoryKey, RegExp][] = [
  ['birthdays', /birthday/i],
  ['anniversaries', /anniversary/i],
  ['weddings', /wedding/i],
  ['trips', /trip|flight/i],
  ['exams', /exam/i],
  ['appointments', /dentist|doctor|appointment/i],
];
const DAY_NUMBER = '(\\d{1,2})(?:st|nd|rd|th)?';

/** Cuts a phrase out of the sentence, and gives its groups. */
type Take = (pattern: string) => (string | undefined)[] | undefined;

function takeDaysAhead(take: Take, weekday: number) {
  if (take('today|tonight')) {
    return 0;
  }
  if (take('tomorrow')) {
    return 1;
  }
  const span = take('in (\\d{1,4}) (?:days?|(weeks?))');
  if (span) {
    return Number(span[0]) * (span[1] ? 7 : 1);
  }
  const named = WEEKDAYS.findIndex(name => take(`(?:next )?${name}day`));
  return named < 0 ? null : ((named - weekday + 6) % 7) + 1;
}

function takeDate(take: Take, today: Today): Draft['date'] {
  const iso = take('(\\d{4})-(\\d\\d)-(\\d\\d)')?.map(Number);
  if (iso) {
    return { calendar: 'gregorian', year: iso[0], month: iso[1], day: iso[2] };
  }
  for (const [index, name] of MONTHS.entries()) {
    const found = take(
      `(?:${name} ${DAY_NUMBER}|${DAY_NUMBER} (?:of )?${name})(?:,? (\\d{4}))?`,
    );
    if (found) {
      return {
        calendar: index < 12 ? 'gregorian' : 'hijri',
        year: found[2] ? Number(found[2]) : null,
        month: (index % 12) + 1,
        day: Number(found[0] ?? found[1]),
      };
    }
  }
  const day = dateToDay('gregorian', parseDate(today.gregorian));
  const ahead = takeDaysAhead(take, weekdayOf(day));
  if (ahead === null) {
    return null;
  }
  const { y, m, d } = dayToGregorian(day + ahead);
  return { calendar: 'gregorian', year: y, month: m, day: d };
}

function takeTime(take: Take) {
  const found =
    take('(\\d{1,2})(?::(\\d\\d))? ?([ap])m') ?? take('(\\d{1,2}):(\\d\\d)');
  if (!found) {
    return null;
  }
  const [hour, minute = 0, half] = found;
  const hours = half
    ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(hour);
  return timeText(hours * 60 + Number(minute));
}

/** Reads simple English, such as "Sam's wedding June 14 at 4pm". */
export function readSentence(sentence: string, today: Today): Draft {
  let rest = sentence;
  const take: Take = pattern => {
    const phrase = new RegExp(`\\b(?:on |at )?(?:${pattern})\\b`, 'i');
    const groups = phrase.exec(rest)?.slice(1);
    rest = rest.replace(phrase, '');
    return groups;
  };
  const time = takeTime(take);
  const date = takeDate(take, today);
  const repeat = REPEATS.find(([, pattern]) => take(pattern))?.[0] ?? 'none';
  const [title, place = null] = rest
    .replace(/\s+/g, ' ')
    .replace(/[ ,.]+$/, '')
    .split(' at ');
  const category = CATEGORIES.find(([, word]) => word.test(title))?.[0] ?? null;
  return { title, date, time, repeat, category, place, notes: null };
}
