import { StyleSheet } from 'react-native';
import { CENTRED, SPACE } from '../../styles/metrics';

export const styles = StyleSheet.create({
  empty: { ...CENTRED, flexGrow: 1, gap: SPACE.m, padding: SPACE.l },
  actions: { width: '100%', maxWidth: 320, gap: SPACE.s, marginTop: SPACE.s },
});
