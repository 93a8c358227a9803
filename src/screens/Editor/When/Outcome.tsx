import { LIMITS } from '../../../../libs/common/limits';
import { Note } from '../../../../libs/components/Note/Note';
import { currentOccurrence } from '../../../../libs/core/calendar/occurrence';
import { dateProblem } from '../../../../libs/core/calendar/validate';
import { scheduleOf, type When } from '../../../../libs/core/events/form';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';

/** When the event will next happen, or what is wrong with its date. */
export function Outcome({ when }: { when: When }) {
  const { t, date, chosenDate } = useLocale();
  const at = useAt();
  const schedule = scheduleOf(when);
  const problem = dateProblem(schedule);
  if (problem) {
    return (
      <Note error>
        {t(`editor.errors.${problem}`, {
          date: chosenDate(when.calendar, when.date),
          first: LIMITS.firstYear,
          last: LIMITS.lastYear,
        })}
      </Note>
    );
  }
  const { day, past } = currentOccurrence(schedule, at);
  return (
    <Note>
      {past
        ? t('editor.passed')
        : t('editor.next', { date: date(day, 'full') })}
    </Note>
  );
}
