import { View, type ViewProps } from 'react-native';
import { styles } from './style';

/** A line of pills or chips that wraps when they do not fit. */
export function Wrap({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.wrap, style]} />;
}
