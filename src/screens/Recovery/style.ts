import { themedStyles } from '../../../libs/providers/theme';
import { COLUMN, SPACE } from '../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  strip: { zIndex: 1, backgroundColor: theme.background },
  column: { ...COLUMN, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));
