import { StyleSheet } from 'react-native';
import { SPACE } from '../../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  photo: { height: 200, margin: SPACE.m },
});
