import { themedStyles } from '../../providers/theme';
import { CENTRED, RADIUS, TOUCH } from '../../styles/metrics';
import { ON_PHOTO } from '../../styles/theme';

export const useStyles = themedStyles(theme => ({
  button: {
    ...CENTRED,
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.round,
  },
  plain: {},
  quiet: {},
  filled: { backgroundColor: theme.accent },
  field: { backgroundColor: theme.fill, borderRadius: RADIUS.control },
  onPhoto: { backgroundColor: ON_PHOTO.button },
}));
