import { StyleSheet, type TextStyle } from 'react-native';
import type { Locale } from '../../localization/locale';
import { themedStyles } from '../../providers/theme';
import { ON_PHOTO } from '../../styles/theme';
import {
  FONTS,
  LEADING,
  TEXT_VARIANTS,
  type TextVariant,
  type Weight,
} from '../../styles/type';

export const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export const useTones = themedStyles(theme => ({
  text: { color: theme.text },
  secondary: { color: theme.secondary },
  accent: { color: theme.accent },
  danger: { color: theme.danger },
  warning: { color: theme.warning },
  onAccent: { color: theme.onAccent },
  onPhoto: { color: ON_PHOTO.text },
}));

export type Tone = keyof ReturnType<typeof useTones>;

const typeStyles: Record<string, TextStyle> = {};

export function typeStyle(
  { typeface, rtl }: Locale,
  variant: TextVariant,
  weight: Weight = TEXT_VARIANTS[variant].weight,
) {
  const { size } = TEXT_VARIANTS[variant];
  return (typeStyles[`${typeface} ${rtl} ${variant} ${weight}`] ??=
    StyleSheet.create({
      text: {
        ...FONTS[typeface][weight],
        fontSize: size,
        lineHeight: Math.round(size * LEADING[typeface]),
        // Spacing would break the joins of other scripts.
        letterSpacing: typeface === 'inter' && size >= 20 ? size * -0.02 : 0,
        writingDirection: rtl ? 'rtl' : 'ltr',
        includeFontPadding: false,
        maxWidth: '100%',
      },
    }).text);
}
