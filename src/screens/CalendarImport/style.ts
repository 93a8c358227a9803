import { StyleSheet } from 'react-native';
import { SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  header: { gap: SPACE.m, paddingTop: SPACE.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingEnd: SPACE.xs,
  },
  skippedTitle: { paddingTop: SPACE.l },
});
