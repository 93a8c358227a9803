import { themedStyles } from '../../providers/theme';
import { CENTRED, RADIUS, SPACE, TOUCH } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  button: {
    ...CENTRED,
    flexDirection: 'row',
    gap: SPACE.s,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: SPACE.m },
  label: { flexShrink: 1 },
  filled: { backgroundColor: theme.accent },
  destructive: { backgroundColor: theme.danger },
  tinted: { backgroundColor: theme.accentTint, borderRadius: RADIUS.group },
  tintedDanger: {
    backgroundColor: theme.dangerTint,
    borderRadius: RADIUS.group,
  },
  plain: { minHeight: TOUCH },
  plainDanger: { minHeight: TOUCH },
}));
