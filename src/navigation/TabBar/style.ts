import { themedStyles } from '../../../libs/providers/theme';
import { CENTRED, COLUMN, RADIUS, SPACE } from '../../../libs/styles/metrics';

export const RISE = 16;
const CIRCLE = 54;

export const useStyles = themedStyles(theme => ({
  bar: {
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
    backgroundColor: theme.card,
    boxShadow: `0 -1px 0 ${theme.divider}`,
  },
  tabs: { ...COLUMN, flexDirection: 'row' },
  // A long label takes a little from its neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingBottom: SPACE.s,
  },
  lift: { marginTop: -4, marginBottom: -12 },
  circle: {
    ...CENTRED,
    width: CIRCLE,
    height: CIRCLE,
    borderRadius: RADIUS.round,
  },
  filled: {
    borderWidth: 4,
    borderColor: theme.card,
    backgroundColor: theme.accent,
  },
}));
