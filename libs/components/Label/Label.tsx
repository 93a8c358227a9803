import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { useLocale } from '../../providers/locale';
import {
  TEXT_VARIANTS,
  type TextVariant,
  type Weight,
} from '../../styles/type';
import { styles, type Tone, typeStyle, useTones } from './style';

export interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  centred?: boolean;
  /** Digits of one width, for figures that change. */
  tabular?: boolean;
}

/** All text, in the language's typeface and direction. */
export const Label = memo(function LabelText({
  variant = 'body',
  tone = 'text',
  weight,
  centred,
  tabular,
  style,
  children,
  ...props
}: LabelProps) {
  const locale = useLocale();
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].grows}
      {...props}
      style={[
        typeStyle(locale, variant, weight),
        tones[tone],
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string' ? locale.isolate(children) : children}
    </Text>
  );
});
