import { themedStyles } from '../../providers/theme';
import { COLUMN, INLINE, SPACE, TOUCH } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  page: { flex: 1, backgroundColor: theme.background },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.xs,
  },
  body: { ...COLUMN, flex: 1 },
  footer: {
    ...COLUMN,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s,
  },
  tabHeader: {
    ...COLUMN,
    ...INLINE,
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  tabTitle: { flex: 1 },
  tabTrailing: { maxWidth: '50%' },
  header: { ...COLUMN, ...INLINE, padding: SPACE.xs },
  side: { minWidth: TOUCH, maxWidth: '40%' },
  title: { flex: 1 },
}));
