import { useWindowDimensions, View } from 'react-native';
import { Label } from '../../../libs/components/Label/Label';
import { useLocale } from '../../../libs/providers/locale';
import { Bar } from './Bar';
import { type ChartItem, scaleOf } from './chartItem';
import { useStyles } from './style';

const DIGIT_WIDTH = 9;

/** Bars that run along the text, each after its name. */
export function Lines({ items }: { items: ChartItem[] }) {
  const locale = useLocale();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const most = scaleOf(items);
  // Figures of one width leave every bar the same scale.
  const minWidth = locale.number(most).length * DIGIT_WIDTH * fontScale;

  return (
    <View role="list" style={styles.lines}>
      {items.map(({ key, name, spoken, count, color }) => (
        <View
          key={key}
          accessible
          role="listitem"
          aria-label={spoken}
          style={styles.line}
        >
          <Label
            variant="caption"
            maxFontSizeMultiplier={1.4}
            style={styles.lineName}
          >
            {name}
          </Label>
          <View style={styles.track}>
            <Bar
              color={color}
              style={[styles.lineBar, { width: `${(100 * count) / most}%` }]}
            />
          </View>
          <View style={[styles.lineFigure, { minWidth }]}>
            <Label variant="caption" weight="semibold" tabular>
              {locale.number(count)}
            </Label>
          </View>
        </View>
      ))}
    </View>
  );
}
