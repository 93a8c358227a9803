import { type ComponentType, createContext, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../../providers/locale';
import { useTheme } from '../../providers/theme';
import { FONTS, TEXT_VARIANTS, type TextVariant } from '../../styles/type';
import { useStyles } from './style';

/** A sheet needs its own kind of text input, to move clear of the keyboard. */
export const InputKindContext =
  createContext<ComponentType<TextInputProps>>(TextInput);

export interface InputProps extends TextInputProps {
  /** What a screen reader says, and the placeholder unless one is given. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A bare text input, for use inside a row or a card. */
export function Input({
  label,
  variant = 'body',
  style,
  ...props
}: InputProps) {
  const Kind = useContext(InputKindContext);
  const theme = useTheme();
  const styles = useStyles();
  const { typeface, rtl } = useLocale();
  const { size, weight, grows } = TEXT_VARIANTS[variant];
  return (
    <Kind
      aria-label={label}
      placeholder={label}
      placeholderTextColor={theme.secondary}
      cursorColor={theme.accent}
      maxFontSizeMultiplier={grows}
      // A long text grows, so that it is the page that scrolls clear of the keyboard.
      scrollEnabled={props.multiline ? false : undefined}
      {...props}
      style={[
        styles.input,
        FONTS[typeface][weight],
        { fontSize: size },
        rtl ? styles.rtl : styles.ltr,
        rtl && !props.value && styles.emptyRtl,
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}
