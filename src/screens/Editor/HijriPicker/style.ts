import { themedStyles } from '../../../../libs/providers/theme';
import {
  CENTRED,
  INLINE,
  RADIUS,
  SPACE,
  TOUCH,
} from '../../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  bar: { ...INLINE, paddingVertical: SPACE.s },
  month: {
    ...INLINE,
    ...CENTRED,
    flex: 1,
    gap: SPACE.xs,
    minHeight: TOUCH,
    paddingEnd: SPACE.xs,
  },
  monthName: { flexShrink: 1 },
  year: {
    width: 68,
    borderRadius: RADIUS.control,
    backgroundColor: theme.fill,
    textAlign: 'center',
  },
  months: { padding: SPACE.m },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACE.xs },
  cell: { ...CENTRED, flex: 1, height: TOUCH },
  day: { ...CENTRED, width: 38, height: 38, borderRadius: RADIUS.round },
  today: { backgroundColor: theme.accentTint },
  chosen: { backgroundColor: theme.accent },
}));
