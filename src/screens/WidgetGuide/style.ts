import { themedStyles } from '../../../libs/providers/theme';
import { CENTRED, COVER, RADIUS, SPACE } from '../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  wallpaper: {
    alignItems: 'center',
    padding: SPACE.m,
    borderRadius: RADIUS.card + SPACE.s,
    overflow: 'hidden',
  },
  gradient: COVER,
  widgets: { width: '100%', maxWidth: 360, gap: SPACE.m },
  pair: { flexDirection: 'row', gap: SPACE.m },
  half: { flex: 1 },
  number: {
    ...CENTRED,
    width: 30,
    height: 30,
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
  },
}));
