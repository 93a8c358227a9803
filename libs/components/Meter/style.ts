import { themedStyles } from '../../providers/theme';
import { RADIUS } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: theme.fill,
  },
  done: {
    minWidth: 8,
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
  },
}));
