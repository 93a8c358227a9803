import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
  stacked: { paddingEnd: SPACE.s },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
