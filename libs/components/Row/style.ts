import { StyleSheet } from 'react-native';
import { INLINE, SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  row: { ...INLINE, gap: SPACE.m, minHeight: 50, paddingHorizontal: 14 },
  leading: { minWidth: 30, alignItems: 'center' },
  // The value drops under the title when the two do not fit on one line.
  texts: {
    ...INLINE,
    flex: 1,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    paddingVertical: SPACE.s,
  },
  titles: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
