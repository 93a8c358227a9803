import { themedStyles } from '../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE } from '../../../libs/styles/metrics';

export const useStyles = themedStyles(theme => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 10,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.group,
    backgroundColor: theme.card,
  },
  wideTile: { flexBasis: '45%' },
  total: {
    flexBasis: 'auto',
    minWidth: '30%',
    maxWidth: '100%',
    paddingStart: SPACE.m,
  },
  badge: { alignItems: 'center', gap: 6 },
  badgeTexts: { alignSelf: 'stretch', gap: 2 },

  lines: { gap: SPACE.s },
  line: { ...INLINE, gap: SPACE.s },
  lineName: { width: '40%' },
  track: { flex: 1, flexDirection: 'row' },
  lineBar: { height: 12, minWidth: 12 },
  lineFigure: { alignItems: 'flex-end' },

  columns: { flexDirection: 'row', gap: 2 },
  column: { flex: 1, gap: SPACE.xs },
  columnBar: { width: 32, alignSelf: 'center' },
}));
