import { StyleSheet } from 'react-native';
import { COVER, INLINE, SPACE } from '../../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  amount: { width: '40%', textAlign: 'right' },
  amountRtl: { width: '40%', textAlign: 'left' },
  // Not quite clear: Android's screen reader skips a view that is.
  unseen: { ...COVER, width: '100%', opacity: 0.002 },
  wheel: { height: 132 },
  message: { minHeight: 64, paddingHorizontal: 14 },
  underMessage: { ...INLINE, flexWrap: 'wrap' },
  counter: {
    marginStart: 'auto',
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
  },
});
