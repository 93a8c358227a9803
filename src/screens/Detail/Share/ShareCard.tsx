import { View } from 'react-native';
import { Backdrop } from '../../../../libs/components/Backdrop/Backdrop';
import { EventBadge } from '../../../../libs/components/EventBadge/EventBadge';
import { useEventLook } from '../../../../libs/components/EventTile/useEventLook';
import { Figures } from '../../../../libs/components/Figures/Figures';
import { Label } from '../../../../libs/components/Label/Label';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { countdownTo } from '../../../../libs/core/calendar/countdown';
import { useAt } from '../../../../libs/providers/clock';
import { useLocale } from '../../../../libs/providers/locale';
import { styles } from './style';

/** The title, the date and the countdown. Notes and the place stay private. */
export function ShareCard({ item }: { item: AgendaItem }) {
  const { event, day } = item;
  const { t, pair, dateIn } = useLocale();
  const { color } = useEventLook(event);
  const countdown = countdownTo(item, event.allDay, useAt());
  return (
    <View style={styles.card}>
      <Backdrop photo={event.backgroundUri} color={color} />
      <View style={styles.top}>
        <EventBadge icon={event.icon} />
        <Label variant="section" tone="onPhoto">
          {t('common.appName')}
        </Label>
      </View>
      <View style={styles.texts}>
        <Label variant="largeTitle" tone="onPhoto">
          {event.title}
        </Label>
        <Label variant="callout" tone="onPhoto">
          {pair(
            dateIn('gregorian', day),
            event.calendar === 'hijri' ? dateIn('hijri', day) : null,
          )}
        </Label>
        <Figures countdown={countdown} tone="onPhoto" />
      </View>
    </View>
  );
}
