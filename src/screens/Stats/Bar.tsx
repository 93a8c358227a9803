import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

const CORNER = 6;

interface BarProps {
  color: string;
  style: StyleProp<ViewStyle>;
}

/** Layout gives a bar its size and place, so that charts mirror with the language. */
export function Bar({ color, style }: BarProps) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%">
        <Rect width="100%" height="100%" rx={CORNER} ry={CORNER} fill={color} />
      </Svg>
    </View>
  );
}
