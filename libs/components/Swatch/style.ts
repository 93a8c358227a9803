import { StyleSheet } from 'react-native';
import { CENTRED, RADIUS, TOUCH } from '../../styles/metrics';

export const styles = StyleSheet.create({
  target: { ...CENTRED, width: TOUCH, height: TOUCH },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: 'transparent',
  },
  dot: { width: 26, height: 26, borderRadius: RADIUS.round },
});
