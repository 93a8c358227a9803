import { View } from 'react-native';
import { Label } from '../../../libs/components/Label/Label';
import { useLocale } from '../../../libs/providers/locale';
import { Bar } from './Bar';
import { type ChartItem, scaleOf } from './chartItem';
import { useStyles } from './style';

const LOWEST = 10;
const TALLEST = 68;

/** Upright bars, each over its name. */
export function Columns({ items }: { items: ChartItem[] }) {
  const locale = useLocale();
  const styles = useStyles();
  const most = scaleOf(items);

  return (
    <View role="list" style={styles.columns}>
      {items.map(({ key, name, spoken, count, color }) => {
        const height = Math.max(LOWEST, (TALLEST * count) / most);
        return (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={spoken}
            style={[styles.column, { paddingTop: TALLEST - height }]}
          >
            <Label variant="small" tone="secondary" centred tabular>
              {locale.number(count)}
            </Label>
            <Bar color={color} style={[styles.columnBar, { height }]} />
            <Label variant="small" tone="secondary" centred>
              {name}
            </Label>
          </View>
        );
      })}
    </View>
  );
}
