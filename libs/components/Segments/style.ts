import { themedStyles } from '../../providers/theme';
import { CENTRED, SPACE, TOUCH } from '../../styles/metrics';

const RIM = 3;

export const useStyles = themedStyles(theme => ({
  control: { flexDirection: 'row', paddingHorizontal: RIM },
  track: {
    position: 'absolute',
    top: RIM,
    bottom: RIM,
    start: 0,
    end: 0,
    flexDirection: 'row',
    padding: RIM,
    borderRadius: 11,
    backgroundColor: theme.fill,
  },
  thumb: {
    borderRadius: 8,
    backgroundColor: theme.thumb,
    boxShadow: '0 1px 3px #00000026',
  },
  segment: {
    ...CENTRED,
    flex: 1,
    minHeight: TOUCH,
    paddingVertical: SPACE.s,
  },
}));
