import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../../libs/components/Backdrop/Backdrop';
import { useEventLook } from '../../../libs/components/EventTile/useEventLook';
import { Figures } from '../../../libs/components/Figures/Figures';
import { Icon } from '../../../libs/components/Icon/Icon';
import { Label } from '../../../libs/components/Label/Label';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { countdownTo } from '../../../libs/core/calendar/countdown';
import { useAt } from '../../../libs/providers/clock';
import { useLocale } from '../../../libs/providers/locale';
import { ON_PHOTO } from '../../../libs/styles/theme';
import { styles } from './style';

export function Hero({ item }: { item: AgendaItem }) {
  const { event } = item;
  const insets = useSafeAreaInsets();
  const { icon, color } = useEventLook(event);
  const age = useLocale().age(event, item.day);
  const countdown = countdownTo(item, event.allDay, useAt());
  return (
    <View style={{ paddingTop: insets.top }}>
      <Backdrop photo={event.backgroundUri} color={color} />
      <View style={styles.hero}>
        {!event.backgroundUri && (
          <View style={styles.watermark}>
            <Icon name={icon} color={ON_PHOTO.badge} size={96} />
          </View>
        )}
        <Label role="heading" variant="largeTitle" tone="onPhoto">
          {event.title}
        </Label>
        {age && (
          <Label variant="headline" tone="onPhoto">
            {age}
          </Label>
        )}
        <Figures variant="hero" tone="onPhoto" countdown={countdown} />
      </View>
    </View>
  );
}
