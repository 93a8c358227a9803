import type { TextStyle } from 'react-native';

export type Typeface = 'inter' | 'arabic' | 'system';
export type Weight = 'regular' | 'semibold' | 'heavy';

/** A bundled font's family is its file name, on both platforms. */
export const FONTS: Record<Typeface, Record<Weight, TextStyle>> = {
  inter: {
    regular: { fontFamily: 'Inter-Regular' },
    semibold: { fontFamily: 'Inter-SemiBold' },
    heavy: { fontFamily: 'Inter-ExtraBold' },
  },
  arabic: {
    regular: { fontFamily: 'NotoSansArabic-Regular' },
    semibold: { fontFamily: 'NotoSansArabic-SemiBold' },
    heavy: { fontFamily: 'NotoSansArabic-ExtraBold' },
  },
  system: {
    regular: { fontWeight: '400' },
    semibold: { fontWeight: '600' },
    heavy: { fontWeight: '800' },
  },
};

/** Line height as a multiple of the size. Arabic and Indic letters stack higher. */
export const LEADING: Record<Typeface, number> = {
  inter: 1.28,
  arabic: 1.6,
  system: 1.42,
};

/** `grows` caps how far the phone's text size enlarges what is large already. */
export const TEXT_VARIANTS = {
  hero: { size: 52, weight: 'heavy', grows: 1.2 },
  figure: { size: 38, weight: 'heavy', grows: 1.3 },
  largeTitle: { size: 29, weight: 'heavy', grows: 1.4 },
  title: { size: 20, weight: 'semibold', grows: 1.8 },
  headline: { size: 16, weight: 'semibold', grows: 2 },
  body: { size: 16, weight: 'regular', grows: 2 },
  callout: { size: 15, weight: 'regular', grows: 2 },
  section: { size: 14, weight: 'semibold', grows: 2 },
  caption: { size: 13, weight: 'regular', grows: 2 },
  small: { size: 11, weight: 'regular', grows: 1.4 },
} satisfies Record<string, { size: number; weight: Weight; grows: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
