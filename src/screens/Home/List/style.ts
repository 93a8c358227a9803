import { themedStyles } from '../../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE } from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  section: { paddingTop: SPACE.l },
  row: {
    ...INLINE,
    gap: SPACE.m,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: SPACE.s,
  },
  // A countdown that would squeeze the title drops under it.
  texts: { ...INLINE, flex: 1, flexWrap: 'wrap', columnGap: SPACE.s },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  nextUp: {
    gap: SPACE.s,
    padding: 18,
    paddingBottom: 14,
    borderRadius: RADIUS.card,
    backgroundColor: theme.accent,
  },
  heading: { ...INLINE, gap: SPACE.m },
}));
