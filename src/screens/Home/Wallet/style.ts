import { StyleSheet } from 'react-native';
import { INLINE, RADIUS, SPACE } from '../../../../libs/styles/metrics';

/** How much of a card shows behind the one in front of it. */
export const STRIP = 64;
export const CARD_HEIGHT = { least: 180, most: 280 };

export const styles = StyleSheet.create({
  wallet: { flex: 1, paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
  stack: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  card: {
    position: 'absolute',
    top: 0,
    width: '100%',
    borderRadius: RADIUS.card,
    // Shows through while the card is pressed.
    backgroundColor: '#000000',
    boxShadow: '0 -6px 12px -4px #00000066',
  },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 18,
    paddingBottom: SPACE.m,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  heading: { ...INLINE, gap: SPACE.m },
  title: { flex: 1 },
  short: { maxWidth: '45%' },
  pager: { ...INLINE, justifyContent: 'center', gap: SPACE.s },
});
