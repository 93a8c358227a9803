import { themedStyles } from '../../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE } from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  progress: { height: SPACE.xxl, justifyContent: 'center' },
  panel: {
    gap: 6,
    marginBottom: SPACE.xs,
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: theme.fill,
  },
  line: { ...INLINE, gap: SPACE.m },
  lineLabel: { flex: 1 },
  offer: { gap: 6, marginTop: SPACE.xs },
}));
