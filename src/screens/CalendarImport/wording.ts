import { LIMITS } from '../../../libs/common/limits';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { seriesOf } from '../../../libs/core/calendar/series';
import { YEAR_RANGE } from '../../../libs/core/calendar/validate';
import type { Skipped } from '../../../libs/core/calendarFile/entry';
import type { Locale } from '../../../libs/localization/locale';
import type { FileProblem } from '../../../libs/redux/thunks/calendarFile';

const MEGABYTE = 1024 ** 2;

export const describeProblem = (problem: FileProblem, { t }: Locale) =>
  t(`calendarImport.problems.${problem}`, {
    limit:
      problem === 'tooLarge'
        ? LIMITS.calendarFileBytes / MEGABYTE
        : LIMITS.events,
  });

export function describeSkip(
  { reason, date: written = '' }: Skipped,
  { t, rtl }: Locale,
) {
  // Among right-to-left words, 2027-02-30 would show as 30-02-2027.
  const date = rtl ? `\u2066${written}\u2069` : written;
  return reason === 'outOfRange'
    ? t('editor.errors.outOfRange', { date, ...YEAR_RANGE.gregorian })
    : t(`calendarImport.reasons.${reason}`, { date });
}

/** "17 May 1990, Yearly" */
export function describeSchedule(
  event: CountdownEvent,
  hijriShift: number,
  locale: Locale,
) {
  const { first, minute } = seriesOf(event, hijriShift);
  return locale.list([
    event.hijriDate
      ? locale.hijriDate(event.hijriDate)
      : locale.date(first, event.yearUnknown ? 'dayMonth' : 'medium'),
    !event.allDay && locale.time(minute),
    event.repeat !== 'none' && locale.t(`repeats.${event.repeat}`),
  ]);
}
