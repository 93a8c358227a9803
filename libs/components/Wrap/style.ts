import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
