import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../libs/styles/metrics';
import { WIDGET } from '../../../libs/styles/widget';

export const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: WIDGET.wallpaper[1],
  },
  small: { width: 160 },
  medium: { width: '100%', maxWidth: 360 },
});
