import { memo } from 'react';
import { View } from 'react-native';
import type { CalendarSystem } from '../../../../libs/common/models/event';
import { useEventLook } from '../../../../libs/components/EventTile/useEventLook';
import { IconTile } from '../../../../libs/components/IconTile/IconTile';
import { Label } from '../../../../libs/components/Label/Label';
import { SummaryButton } from '../../../../libs/components/SummaryButton/SummaryButton';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { dayToDate } from '../../../../libs/core/calendar/months';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { ShortCountdown } from '../ShortCountdown';
import { useLiveItem } from '../useLiveItem';
import { Axis } from './Axis';
import { useStyles } from './style';

interface TimelineRowProps {
  item: AgendaItem;
  calendar: CalendarSystem;
}

export const TimelineRow = memo(({ item, calendar }: TimelineRowProps) => {
  const styles = useStyles();
  const { number, date } = useLocale();
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const look = useEventLook(item.event);
  const { countdown, age, press } = useLiveItem(item);
  return (
    <SummaryButton {...press} grows style={styles.stop} testID="event-row">
      <View style={styles.date}>
        <Label variant="title" weight="heavy" maxFontSizeMultiplier={1.4}>
          {number(dayToDate(calendar, item.day, hijriShift).d)}
        </Label>
        <Label
          variant="small"
          tone="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {date(item.day, 'weekday')}
        </Label>
      </View>
      <Axis color={look.color} />
      <View style={styles.card}>
        <IconTile {...look} size={36} />
        <View style={styles.texts}>
          <Label variant="headline" numberOfLines={1}>
            {item.event.title}
          </Label>
          <View style={styles.facts}>
            <ShortCountdown
              countdown={countdown}
              numberOfLines={1}
              adjustsFontSizeToFit
            />
            {age && (
              <Label
                variant="caption"
                tone="secondary"
                numberOfLines={1}
                style={styles.texts}
              >
                {age}
              </Label>
            )}
          </View>
        </View>
      </View>
    </SummaryButton>
  );
});
