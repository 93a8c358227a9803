import { StyleSheet } from 'react-native';
import { SPACE } from '../../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.s },
});
