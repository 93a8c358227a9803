import { themedStyles } from '../../providers/theme';
import { SPACE, TOUCH } from '../../styles/metrics';

export const useStyles = themedStyles(theme => ({
  input: {
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 0,
    paddingVertical: 0,
    color: theme.text,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike a Text's, a TextInput's alignment does not follow the layout.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  multiline: {
    minHeight: 84,
    paddingVertical: SPACE.m,
    textAlignVertical: 'top',
  },
}));
