import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../Divider/Divider';
import { Input, type InputProps } from '../Input/Input';
import { styles } from './style';

interface InputRowProps extends InputProps {
  leading: ReactNode;
  trailing?: ReactNode;
}

/** A line of a `Group` that is typed into. */
export function InputRow({
  leading,
  trailing,
  style,
  ...input
}: InputRowProps) {
  return (
    <View style={[styles.row, !trailing && styles.closed]}>
      <Divider />
      {leading}
      <Input {...input} style={[styles.input, style]} />
      {trailing}
    </View>
  );
}
