import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Input, type InputProps } from '../Input/Input';
import { Note } from '../Note/Note';
import { useStyles } from './style';

interface FieldProps extends Omit<InputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A filled text field, with its error under it. */
export function Field({ icon, trailing, error, style, ...input }: FieldProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={style}>
      <View style={[styles.box, !trailing && styles.closed]}>
        {icon && <Icon name={icon} color={theme.secondary} size={18} />}
        <Input {...input} style={styles.input} />
        {trailing}
      </View>
      {!!error && <Note error>{error}</Note>}
    </View>
  );
}
