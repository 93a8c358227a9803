import { themedStyles } from '../../providers/theme';
import { INLINE, RADIUS, SPACE } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  box: {
    ...INLINE,
    gap: SPACE.s,
    paddingStart: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: theme.fill,
  },
  closed: { paddingEnd: SPACE.m },
  input: { flex: 1 },
}));
