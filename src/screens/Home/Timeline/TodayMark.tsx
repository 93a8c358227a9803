import { View } from 'react-native';
import type { CalendarSystem } from '../../../../libs/common/models/event';
import { Label } from '../../../../libs/components/Label/Label';
import type { Day } from '../../../../libs/core/calendar/days';
import { useLocale } from '../../../../libs/providers/locale';
import { useTheme } from '../../../../libs/providers/theme';
import { Axis } from './Axis';
import { useStyles } from './style';

export function TodayMark({
  today,
  calendar,
}: {
  today: Day;
  calendar: CalendarSystem;
}) {
  const { t, pair, dateIn } = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.stop} testID="timeline-today">
      <View style={styles.date} />
      <Axis color={useTheme().text} />
      <Label
        variant="section"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.texts}
      >
        {pair(t('common.today'), dateIn(calendar, today))}
      </Label>
    </View>
  );
}
