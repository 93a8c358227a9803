import type { Accent } from '../common/models/settings';
import type { WidgetPalette } from '../common/models/widget';
import { glyphOf } from './icons';
import { type Appearance, createTheme } from './theme';

/** Shared by the Android widgets and the app's pictures of them. */
export const WIDGET = {
  padding: 14,
  gap: 10,
  tile: { small: 34, medium: 30 },
  tileRadius: 0.27,
  glyphInTile: 0.6,
  iconFont: 'Ionicons',
  /** Behind the pictures, so that both styles stand out. */
  wallpaper: ['#7EB6C9', '#5B6AAD'],
  moon: { glyph: glyphOf('moon'), size: 28 },
  texts: {
    figure: { size: 26, weight: 'heavy', color: 'accent' },
    title: { size: 15, weight: 'semibold', color: 'text' },
    count: { size: 15, weight: 'semibold', color: 'accent' },
    when: { size: 12, weight: 'regular', color: 'secondary' },
    message: { size: 14, weight: 'regular', color: 'secondary' },
  },
} as const;

export type WidgetTextKind = keyof typeof WIDGET.texts;

export function widgetPalette(
  appearance: Appearance,
  name: Accent,
): WidgetPalette {
  const { card, text, secondary, accent } = createTheme(appearance, name);
  return { background: card, text, secondary, accent };
}
