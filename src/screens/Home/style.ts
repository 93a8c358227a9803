import { StyleSheet } from 'react-native';
import { themedStyles } from '../../../libs/providers/theme';
import { INLINE, RADIUS, SPACE, TOUCH } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  controls: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
  },
  searchLine: { ...INLINE, gap: SPACE.s },
  filterButton: { borderRadius: RADIUS.control },
  grow: { flex: 1 },
  noResults: { flexGrow: 1, paddingBottom: SPACE.xxl },
});

export const useStyles = themedStyles(theme => ({
  strip: {
    ...INLINE,
    gap: SPACE.m,
    minHeight: TOUCH,
    paddingStart: 14,
    borderRadius: RADIUS.group,
    backgroundColor: theme.accentTint,
  },
  onThisDay: {
    paddingVertical: SPACE.s,
    paddingEnd: SPACE.m,
    marginBottom: SPACE.m,
  },
}));
