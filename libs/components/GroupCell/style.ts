import { themedStyles } from '../../providers/theme';
import { RADIUS } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  cell: { backgroundColor: theme.card, overflow: 'hidden' },
  first: {
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  last: {
    borderBottomLeftRadius: RADIUS.group,
    borderBottomRightRadius: RADIUS.group,
  },
  // Every row draws the divider above itself.
  hidesFirstDivider: { marginTop: -1 },
}));
