import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.xs, paddingBottom: 6 },
});
