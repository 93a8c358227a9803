import { themedStyles } from '../../../../libs/providers/theme';
import { RADIUS, SPACE } from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  counter: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    backgroundColor: theme.accentTint,
  },
}));
