import { themedStyles } from '../../providers/theme';
import { CENTRED, COVER, RADIUS, SPACE } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  scrim: {
    ...COVER,
    ...CENTRED,
    padding: SPACE.xl,
    backgroundColor: theme.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '88%',
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  content: { gap: SPACE.s, padding: SPACE.l },
  texts: { gap: SPACE.s, paddingVertical: SPACE.s },
}));
