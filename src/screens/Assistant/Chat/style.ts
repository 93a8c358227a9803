import { themedStyles } from '../../../../libs/providers/theme';
import { SPACE } from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  messages: { gap: SPACE.m },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
  },
  user: { alignSelf: 'flex-end', backgroundColor: theme.accent },
  assistant: { alignSelf: 'flex-start', backgroundColor: theme.card },
}));
