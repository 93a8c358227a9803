import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Label } from '../Label/Label';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

/** For each kind, the tone of its text and the theme colour of its icon. */
const KINDS = {
  filled: ['onAccent', 'onAccent'],
  destructive: ['onAccent', 'onAccent'],
  tinted: ['text', 'accent'],
  tintedDanger: ['text', 'danger'],
  plain: ['accent', 'accent'],
  plainDanger: ['danger', 'danger'],
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner, and takes no press. */
  busy?: boolean;
  /** Lower, with smaller text. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  kind = 'filled',
  icon,
  disabled,
  busy,
  compact,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const [tone, iconColor] = KINDS[kind];
  const color = useTheme()[iconColor];
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={compact ? 18 : 20} />
      )}
      <Label
        variant={compact ? 'section' : 'headline'}
        tone={tone}
        centred
        style={styles.label}
      >
        {props.label}
      </Label>
    </Touchable>
  );
}
