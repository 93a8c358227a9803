import { StyleSheet } from 'react-native';
import { INLINE, SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  row: { ...INLINE, gap: SPACE.m, paddingStart: 14 },
  closed: { paddingEnd: 14 },
  input: { flex: 1, minHeight: 50 },
});
