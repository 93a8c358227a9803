import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EventTile } from '../../../libs/components/EventTile/EventTile';
import { Group } from '../../../libs/components/Group/Group';
import { Row } from '../../../libs/components/Row/Row';
import { toWallTime } from '../../../libs/core/calendar/zone';
import {
  type Due,
  liveSnoozes,
  upcomingRings,
} from '../../../libs/core/reminders/upcoming';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { useAppSelector } from '../../../libs/redux/hooks';

const LISTED = 5;

/** The reminders due next, and the date that the scheduled ones reach. */
export function NextReminders({ allowed }: { allowed: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const at = useAt();
  const navigation = useNavigation();
  const events = useAppSelector(state => state.events);
  const snoozes = useAppSelector(state => state.alarms.snoozes);
  const calendar = useAppSelector(state => state.settings.defaultCalendar);

  const { snoozed, rings, last } = useMemo(() => {
    const live = liveSnoozes(events, snoozes, at);
    return { snoozed: live, ...upcomingRings(events, live, at) };
  }, [events, snoozes, at]);

  const end = last ?? rings.at(-1);
  const coverage =
    end &&
    t(last ? 'reminderCheck.coveredUntil' : 'reminderCheck.allCovered', {
      date: locale.dateIn(calendar, toWallTime(end.fireAt, at.zone).day),
    });
  const describe = (ring: Due) =>
    snoozed.includes(ring)
      ? t('reminderCheck.snoozed')
      : locale.offset(ring.reminder, ring.event.allDay);

  return (
    <Group
      title={t('reminderCheck.next')}
      footer={allowed ? coverage : undefined}
    >
      {rings.length === 0 && (
        <Row title={t('reminderCheck.none')} tone="secondary" />
      )}
      {rings.slice(0, LISTED).map(ring => (
        <Row
          key={ring.id}
          leading={<EventTile event={ring.event} />}
          title={ring.event.title}
          subtitle={describe(ring)}
          value={locale.moment(ring.fireAt, at)}
          onPress={() => navigation.navigate('Detail', { id: ring.event.id })}
          testID="next-reminder"
        />
      ))}
    </Group>
  );
}
