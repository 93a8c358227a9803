import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Duration } from '../../core/calendar/countdown';
import { DURATION_UNITS } from '../../localization/durations';
import { useLocale } from '../../providers/locale';
import { TEXT_VARIANTS, type TextVariant } from '../../styles/type';
import { Label, type LabelProps } from '../Label/Label';
import { styles } from './style';

const GROWS = 1.3;
/** Rough widths: a digit by its size, a unit's letter, and all margins and gaps. */
const WIDTHS = { digit: 0.64, letter: 7.5, around: { hero: 76, figure: 116 } };

interface UnitsProps extends Pick<LabelProps, 'tone'> {
  duration: Duration;
  variant: TextVariant & keyof typeof WIDTHS.around;
}

/** Each unit stands beside its figure, or all stand under theirs where one line is too short. */
export function Units({ duration, tone, variant }: UnitsProps) {
  const { t, number } = useLocale();
  const { fontScale } = useWindowDimensions();
  const room = useSafeAreaFrame().width - WIDTHS.around[variant];
  const parts = DURATION_UNITS.map(unit => ({
    unit,
    figure: number(duration[unit]),
    name: t(`time.unit.${unit}`, { count: duration[unit] }),
  }));
  const width = parts.reduce(
    (sum, { figure, name }) =>
      sum +
      figure.length * WIDTHS.digit * TEXT_VARIANTS[variant].size +
      name.length * WIDTHS.letter,
    0,
  );
  const fits = width * Math.min(fontScale, GROWS) <= room;

  return (
    <View style={styles.figures}>
      {parts.map(({ unit, figure, name }) => (
        <View key={unit} style={fits ? styles.figure : styles.stacked}>
          <Label variant={variant} tone={tone} tabular>
            {figure}
          </Label>
          <Label variant="callout" tone={tone} maxFontSizeMultiplier={GROWS}>
            {name}
          </Label>
        </View>
      ))}
    </View>
  );
}
