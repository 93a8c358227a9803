import { themedStyles } from '../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE } from '../../../libs/styles/metrics';

export const COLUMN_HEIGHT = { least: 6, most: 64 };

export const useStyles = themedStyles(theme => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: 10,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.group,
    backgroundColor: theme.card,
  },
  wideTile: { flexBasis: '45%' },
  badge: { alignItems: 'center', gap: 6, paddingHorizontal: SPACE.xs },
  badgeTexts: { alignSelf: 'stretch', gap: 2 },

  lines: { gap: SPACE.s },
  line: { ...INLINE, gap: SPACE.s },
  lineName: { width: '34%' },
  track: { flex: 1, flexDirection: 'row' },
  lineBar: { height: 12, minWidth: 12 },
  lineFigure: { alignItems: 'flex-end' },

  columns: { flexDirection: 'row', gap: 2 },
  // A column takes its name's width first, as Hijri months have no short names.
  column: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  columnBar: { width: 32, alignSelf: 'center' },
}));
