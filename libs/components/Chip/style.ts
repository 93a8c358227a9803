import { themedStyles } from '../../providers/theme';
import { INLINE, RADIUS, SPACE, TOUCH } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  // The target is taller than the chip, and reaches into the gap between lines.
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    marginVertical: -SPACE.xs,
  },
  chip: {
    ...INLINE,
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: theme.fill,
  },
  selected: { backgroundColor: theme.accent },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  selectedDot: { backgroundColor: theme.onAccent },
  label: { flexShrink: 1 },
}));
