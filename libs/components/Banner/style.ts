import { StyleSheet } from 'react-native';
import { INLINE, RADIUS, SPACE, TOUCH } from '../../styles/metrics';

export const styles = StyleSheet.create({
  banner: {
    ...INLINE,
    gap: SPACE.m,
    paddingHorizontal: 14,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.group,
  },
  body: { flex: 1 },
  actions: {
    columnGap: SPACE.xl,
    rowGap: 0,
    marginTop: -SPACE.s,
    marginBottom: -SPACE.m,
  },
  action: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.m,
  },
});
