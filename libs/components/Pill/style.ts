import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  pill: { flexGrow: 1 },
});
