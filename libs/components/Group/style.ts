import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  padded: { padding: 14, gap: SPACE.m },
});
