import { Group } from '../../../libs/components/Group/Group';
import { Row } from '../../../libs/components/Row/Row';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { toInstant, toWallTime } from '../../../libs/core/calendar/zone';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectCategory } from '../../../libs/redux/selectors/events';
import { SUBJECTS } from '../../../libs/styles/subjects';

export function Facts({ item: { event, day, minute } }: { item: AgendaItem }) {
  const { t, date, time, dateIn, categoryName } = useLocale();
  const zone = useAppSelector(state => state.device.zone);
  const category = useAppSelector(state =>
    selectCategory(state, event.categoryId),
  );
  // On the day that the clocks skip the event's time, it starts later.
  const start = toWallTime(toInstant(day, minute, zone), zone);
  return (
    <Group testID="event-facts">
      <Row
        {...SUBJECTS.gregorian}
        title={date(day, 'full')}
        value={event.allDay ? undefined : time(start.minute)}
      />
      <Row {...SUBJECTS.hijri} title={dateIn('hijri', day)} />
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
