import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  room: { flex: 1 },
  flush: { paddingHorizontal: 0 },
});
