import { useTheme } from '../../providers/theme';
import { ON_PHOTO } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './style';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  kind?: 'plain' | 'quiet' | 'filled' | 'field' | 'onPhoto';
}

export function IconButton({
  icon,
  kind = 'plain',
  style,
  ...props
}: IconButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = {
    plain: theme.accent,
    quiet: theme.secondary,
    filled: theme.onAccent,
    field: theme.accent,
    onPhoto: ON_PHOTO.text,
  }[kind];
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      <Icon name={icon} color={color} size={kind === 'quiet' ? 20 : 23} />
    </Touchable>
  );
}
