import { StyleSheet } from 'react-native';
import { SPACE } from '../../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACE.m, paddingVertical: SPACE.xs },
  texts: { flex: 1, gap: 2 },
});
