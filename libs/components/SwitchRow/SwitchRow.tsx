import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useLocale } from '../../providers/locale';
import { Row, type RowProps } from '../Row/Row';
import { TRAVEL, useStyles } from './style';

export interface ToggleRowProps extends Omit<
  RowProps,
  'onPress' | 'role' | 'trailing'
> {
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A row that is a switch as a whole. */
export function SwitchRow({ onChange, ...props }: ToggleRowProps) {
  const { checked } = props;
  const styles = useStyles();
  const { rtl } = useLocale();
  const offset = checked ? TRAVEL * (rtl ? -1 : 1) : 0;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 160 }) }],
  }));
  return (
    <Row
      {...props}
      role="switch"
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}
