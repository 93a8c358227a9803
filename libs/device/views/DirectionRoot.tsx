import { View } from 'react-native';
import type { DirectionRootProps } from '../../common/services/views';
import { styles } from './style';

/** Mirrors at once, where `I18nManager` would wait for the next launch. */
export function DirectionRoot(props: DirectionRootProps) {
  const { direction, language, children } = props;
  return (
    <View style={styles[direction]} accessibilityLanguage={language}>
      {children}
    </View>
  );
}
