import { StyleSheet } from 'react-native';
import { themedStyles } from '../../providers/theme';

export const useStyles = themedStyles(theme => ({
  divider: {
    position: 'absolute',
    top: 0,
    end: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: theme.divider,
  },
}));
