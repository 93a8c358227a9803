import { themedStyles } from '../../providers/theme';
import { COLUMN, COVER, INLINE, RADIUS, SPACE } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  scrim: { ...COVER, backgroundColor: theme.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: theme.background,
    // By night this edge is all that parts a black sheet from a black screen.
    boxShadow: `0 -1px 0 ${theme.divider}`,
  },
  handle: { alignItems: 'center', paddingVertical: SPACE.s },
  grip: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: theme.divider,
  },
  content: { ...COLUMN, gap: SPACE.m, paddingHorizontal: SPACE.l },
  tall: { flex: 1 },
  header: { ...INLINE, marginEnd: -SPACE.s, marginBottom: -SPACE.xs },
  title: { flex: 1 },
}));
