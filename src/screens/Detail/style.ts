import { StyleSheet } from 'react-native';
import { COLUMN, INLINE, SPACE, TOUCH } from '../../../libs/styles/metrics';

const TOOLBAR = TOUCH + 2 * SPACE.s;

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { position: 'absolute', top: 0, width: '100%', zIndex: 1 },
  tools: {
    ...COLUMN,
    ...INLINE,
    gap: SPACE.s,
    height: TOOLBAR,
    paddingHorizontal: SPACE.l,
  },
  back: { marginEnd: 'auto' },
  hero: {
    ...COLUMN,
    justifyContent: 'flex-end',
    minHeight: 256,
    paddingTop: TOOLBAR + SPACE.xl,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.m,
  },
  watermark: { position: 'absolute', top: TOOLBAR + SPACE.m, end: SPACE.xl },
  body: { ...COLUMN, gap: SPACE.l, padding: SPACE.l },
  wait: { gap: 6, paddingHorizontal: SPACE.xs },
});
