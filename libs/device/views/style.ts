import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  ltr: { flex: 1, direction: 'ltr' },
  rtl: { flex: 1, direction: 'rtl' },
  picker: { alignSelf: 'center' },
});
