import { StyleSheet } from 'react-native';
import { SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.s },
  swatch: { width: '20%' },
});
