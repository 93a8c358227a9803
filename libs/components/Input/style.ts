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
  // Typed text finds its own direction, but a placeholder is in the app's language.
  emptyRtl: { writingDirection: 'rtl' },
  multiline: {
    minHeight: 84,
    paddingVertical: SPACE.m,
    textAlignVertical: 'top',
  },
}));
