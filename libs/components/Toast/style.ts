import { themedStyles } from '../../providers/theme';
import { INLINE, RADIUS, SPACE } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  shelf: {
    position: 'absolute',
    // Clear of the tab bar, and of a footer above it.
    bottom: 140,
    start: SPACE.l,
    end: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.card,
    boxShadow: '0 4px 16px #00000033',
  },
  line: { ...INLINE, gap: SPACE.s },
  text: { flexShrink: 1 },
}));
