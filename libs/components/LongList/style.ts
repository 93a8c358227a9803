import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xxl + SPACE.l },
});
