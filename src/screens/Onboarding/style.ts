import { StyleSheet } from 'react-native';
import { SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.l,
    paddingTop: 44,
  },
  logo: { width: 88, height: 88 },
});
