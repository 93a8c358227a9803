import { StyleSheet, View } from 'react-native';
import type { DirectionRootProps } from '../../libs/common/services/views';

/** react-native-web mirrors start and end styles below a `View` with `dir`. */
export function DirectionRoot(props: DirectionRootProps) {
  const attributes = { dir: props.direction, lang: props.language };
  return (
    <View style={StyleSheet.absoluteFill} {...attributes}>
      {props.children}
    </View>
  );
}
