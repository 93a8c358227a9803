import { dateToDay } from '../../../../libs/core/calendar/months';
import { parseDate, parseTime } from '../../../../libs/core/calendar/wallText';
import { useLocale } from '../../../../libs/providers/locale';

/** Words a payload's `YYYY-MM-DD`, and its time if it has one. */
export function useSentDate(text: string) {
  const { t, ...locale } = useLocale();
  const date = locale.date(dateToDay('gregorian', parseDate(text)), 'medium');
  return text.includes('T')
    ? t('time.dateTime', { date, time: locale.time(parseTime(text)) })
    : date;
}
