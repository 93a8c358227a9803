import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
