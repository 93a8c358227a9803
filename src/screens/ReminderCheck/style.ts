import { StyleSheet } from 'react-native';
import { SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  // In line with the row's text.
  mend: { marginStart: 56, marginEnd: 14, marginBottom: SPACE.m },
});
