import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  note: { paddingHorizontal: 14, paddingTop: 6 },
});
