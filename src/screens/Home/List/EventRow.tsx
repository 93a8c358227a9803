import { memo } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../../libs/components/Divider/Divider';
import { EventTile } from '../../../../libs/components/EventTile/EventTile';
import { GroupCell } from '../../../../libs/components/GroupCell/GroupCell';
import { Label } from '../../../../libs/components/Label/Label';
import { SummaryButton } from '../../../../libs/components/SummaryButton/SummaryButton';
import type { AgendaItem } from '../../../../libs/core/agenda/agenda';
import { useLocale } from '../../../../libs/providers/locale';
import { ShortCountdown } from '../ShortCountdown';
import { useLiveItem } from '../useLiveItem';
import { useStyles } from './style';

interface EventRowProps {
  item: AgendaItem;
  first: boolean;
  last: boolean;
}

export const EventRow = memo(({ item, ...ends }: EventRowProps) => {
  const styles = useStyles();
  const { pair } = useLocale();
  const { countdown, when, age, press } = useLiveItem(item);
  return (
    <GroupCell {...ends}>
      <SummaryButton {...press} style={styles.row} testID="event-row">
        <Divider inset={66} />
        <EventTile event={item.event} size={40} />
        <View style={styles.texts}>
          <View style={styles.titles}>
            <Label variant="headline" numberOfLines={2}>
              {item.event.title}
            </Label>
            <Label variant="caption" tone="secondary">
              {pair(when, age)}
            </Label>
          </View>
          <ShortCountdown countdown={countdown} />
        </View>
      </SummaryButton>
    </GroupCell>
  );
});
