import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { styles } from './style';

interface SwatchProps extends TouchableProps {
  color: string;
  selected: boolean;
}

/** One colour to choose, ringed when chosen. */
export function Swatch({ color, selected, style, ...props }: SwatchProps) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={selected}
      style={[styles.target, style]}
    >
      <View style={[styles.ring, selected && { borderColor: color }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}
