import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconName } from '../../../libs/components/Icon/Icon';
import { Label } from '../../../libs/components/Label/Label';
import {
  Touchable,
  type TouchableProps,
} from '../../../libs/components/Touchable/Touchable';
import { useTheme } from '../../../libs/providers/theme';
import { RISE, useStyles } from './style';

interface RisingTabProps extends TouchableProps {
  icon: IconName;
  active: boolean;
}

export function RisingTab({ icon, active, ...props }: RisingTabProps) {
  const theme = useTheme();
  const styles = useStyles();
  const rise = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(active ? -RISE : 0, { duration: 200 }) },
    ],
  }));
  return (
    <Touchable {...props} role="tab" aria-selected={active} style={styles.tab}>
      <Animated.View style={[styles.lift, rise]}>
        <View style={[styles.circle, active && styles.filled]}>
          <Icon
            name={icon}
            size={23}
            color={active ? theme.onAccent : theme.secondary}
          />
        </View>
      </Animated.View>
      <Label
        variant="small"
        weight="semibold"
        tone={active ? 'accent' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {props.label}
      </Label>
    </Touchable>
  );
}
