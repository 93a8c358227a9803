import { StyleSheet, type TextStyle } from 'react-native';
import type { WidgetData, WidgetPalette } from '../../common/models/widget';
import { LANGUAGES } from '../../localization/languages';
import { CENTRED, INLINE, RADIUS, TOUCH } from '../../styles/metrics';
import { FONTS, LEADING } from '../../styles/type';
import { WIDGET, type WidgetTextKind } from '../../styles/widget';

const HEIGHT = 160;

export const styles = StyleSheet.create({
  card: {
    minHeight: HEIGHT,
    padding: WIDGET.padding,
    borderRadius: RADIUS.card,
  },
  small: { flexGrow: 1, alignItems: 'flex-start' },
  row: { ...INLINE, gap: WIDGET.gap, height: TOUCH },
  spacer: { flex: 1, alignItems: 'flex-start' },
  message: { ...CENTRED, flexGrow: 1, gap: WIDGET.gap },
  glyph: { fontFamily: WIDGET.iconFont },
});

export function textStyle(
  { language, rtl }: WidgetData,
  palette: WidgetPalette,
  kind: WidgetTextKind,
): TextStyle {
  const { size, weight, color } = WIDGET.texts[kind];
  const { typeface } = LANGUAGES[language];
  return {
    ...FONTS[typeface][weight],
    fontSize: size,
    lineHeight: Math.round(size * LEADING[typeface]),
    color: palette[color],
    textAlign: kind === 'message' ? 'center' : undefined,
    writingDirection: rtl ? 'rtl' : 'ltr',
    includeFontPadding: false,
    maxWidth: '100%',
  };
}
