import { StyleSheet } from 'react-native';
import { SPACE } from '../../../libs/styles/metrics';

export const styles = StyleSheet.create({
  // The targets are larger than the dots, and reach into the row's padding.
  accents: {
    flexDirection: 'row',
    marginHorizontal: -6,
    marginVertical: -SPACE.xs,
  },
});
