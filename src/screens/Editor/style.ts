import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACE.m },
  section: { gap: SPACE.s },
  notes: { minHeight: 120, paddingHorizontal: 14 },
  preview: { height: 160, borderRadius: RADIUS.card, overflow: 'hidden' },
});
