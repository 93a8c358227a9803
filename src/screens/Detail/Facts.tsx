import { Group } from '../../../libs/components/Group/Group';
import { Row } from '../../../libs/components/Row/Row';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { nextOccurrence } from '../../../libs/core/calendar/occurrence';
import { toInstant, toWallTime } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCategory } from '../../../libs/redux/selectors/events';
import { SUBJECTS } from '../../../libs/styles/subjects';

export function Facts({ item: { event, day, minute } }: { item: AgendaItem }) {
  const { t, date, time, dateIn, categoryName } = useLocale();
  const at = useAt();
  const category = useAppSelector(state =>
    selectCategory(state, event.categoryId),
  );
  const start = nextOccurrence(event, at) ?? toInstant(day, minute, at.zone);
  const next = toWallTime(start, at.zone);
  const gregorian = date(next.day, 'full');
  return (
    <Group testID="event-facts">
      <Row
        {...SUBJECTS.gregorian}
        // While an all-day repeat reads "Today", its next date is a later one.
        title={
          next.day === day ? gregorian : t('editor.next', { date: gregorian })
        }
        value={event.allDay ? undefined : time(next.minute)}
      />
      <Row {...SUBJECTS.hijri} title={dateIn('hijri', next.day)} />
      {event.repeat !== 'none' && (
        <Row
          {...SUBJECTS.repeat}
          title={t(`repeats.${event.repeat}`)}
          value={t(`calendars.${event.calendar}`)}
        />
      )}
      {!!event.place && <Row {...SUBJECTS.place} title={event.place} />}
      {category && (
        <Row
          {...SUBJECTS.category}
          color={category.color}
          title={categoryName(category)}
        />
      )}
    </Group>
  );
}
