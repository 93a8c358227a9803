import { StyleSheet } from 'react-native';
import { COLUMN, INLINE, RADIUS, SPACE } from '../../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  // Only the preview is rounded: messengers paint an image's clear corners black.
  frame: {
    ...COLUMN,
    maxWidth: 400,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  card: {
    justifyContent: 'space-between',
    gap: SPACE.xl,
    minHeight: 340,
    padding: 20,
  },
  top: { ...INLINE, justifyContent: 'space-between' },
  texts: { gap: SPACE.xs },
});
