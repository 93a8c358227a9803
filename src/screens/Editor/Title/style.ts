import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  title: { minHeight: 66 },
  grid: { justifyContent: 'center' },
});
