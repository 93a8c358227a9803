import { themedStyles } from '../../providers/theme';
import { RADIUS } from '../../styles/metrics';

const THUMB = 26;
export const TRAVEL = 20;

export const useStyles = themedStyles(theme => ({
  track: {
    flexDirection: 'row',
    width: THUMB + TRAVEL + 4,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: theme.divider,
  },
  on: { backgroundColor: theme.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.round,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 2px #00000040',
  },
}));
