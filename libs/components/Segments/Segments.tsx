import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useLocale } from '../../providers/locale';
import { Label } from '../Label/Label';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface SegmentsProps<Key> {
  /** Names the whole control for a screen reader. */
  label: string;
  options: { key: Key; title: string; testID?: string }[];
  selected: Key;
  onChange(key: Key): void;
}

export function Segments<Key extends string>({
  label,
  options,
  selected,
  onChange,
}: SegmentsProps<Key>) {
  const styles = useStyles();
  const { rtl } = useLocale();
  const steps =
    options.findIndex(({ key }) => key === selected) * (rtl ? -1 : 1);
  const position = useDerivedValue(() => withTiming(steps, { duration: 200 }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track}>
        <Animated.View
          style={[styles.thumb, { width: `${100 / options.length}%` }, slide]}
        />
      </View>
      {options.map(({ key, title, testID }) => (
        <Touchable
          key={key}
          role="radio"
          label={title}
          aria-checked={key === selected}
          onPress={() => onChange(key)}
          style={styles.segment}
          testID={testID}
        >
          <Label
            variant="caption"
            weight="semibold"
            centred
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}
