import { themedStyles } from '../../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE } from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  banner: { paddingHorizontal: SPACE.l },
  month: { paddingTop: SPACE.s, paddingBottom: 2 },
  stop: { ...INLINE, flexGrow: 1 },
  date: { width: 52, alignItems: 'center' },
  axis: { alignSelf: 'stretch', alignItems: 'center', gap: 3, marginEnd: 10 },
  line: { flex: 1, width: 2, backgroundColor: theme.divider },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round },
  card: {
    ...INLINE,
    flex: 1,
    gap: SPACE.m,
    marginVertical: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: 11,
    borderRadius: RADIUS.group,
    backgroundColor: theme.card,
  },
  texts: { flex: 1 },
  facts: { ...INLINE, columnGap: SPACE.s },
}));
