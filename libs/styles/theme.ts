import type { Accent } from '../common/models/settings';
import { blend } from './color';

export type Appearance = 'day' | 'night';

const BASES = {
  day: {
    dark: false,
    background: '#F2F2F7',
    card: '#FFFFFF',
    text: '#000000',
    secondary: '#636368',
    fill: '#7676801F',
    divider: '#D8D8DC',
    thumb: '#FFFFFF',
    danger: '#C9251B',
    warning: '#8A3A00',
    warningTint: '#FFE8CC',
    onAccent: '#FFFFFF',
  },
  night: {
    dark: true,
    background: '#000000',
    card: '#1C1C1E',
    text: '#FFFFFF',
    secondary: '#A1A1A8',
    fill: '#7676803D',
    divider: '#38383A',
    thumb: '#636366',
    danger: '#FF6961',
    warning: '#FFB870',
    warningTint: '#3A2710',
    onAccent: '#000000',
  },
};

export const ACCENT_COLORS: Record<Accent, Record<Appearance, string>> = {
  teal: { day: '#087A68', night: '#2FC9AD' },
  purple: { day: '#5B47D6', night: '#9B8CFF' },
  green: { day: '#1F7A35', night: '#4ADE80' },
  blue: { day: '#0060CC', night: '#5EA2FF' },
  orange: { day: '#B04E08', night: '#FFA45C' },
};

/** Icon tiles and categories, the same by day and by night. */
export const TILES = {
  red: '#E03131',
  pink: '#D6336C',
  purple: '#9C36B5',
  indigo: '#5B47D6',
  blue: '#1971C2',
  teal: '#087A68',
  green: '#2B8A3E',
  gold: '#A86A00',
  orange: '#D9480F',
  slate: '#5F6B7A',
} as const;

export const NO_CATEGORY_COLOR = TILES.teal;

/** What lies on photos and coloured cards, the same by day and by night. */
export const ON_PHOTO = {
  text: '#FFFFFF',
  badge: '#FFFFFF2E',
  button: '#00000059',
} as const;

export function createTheme(appearance: Appearance, accentName: Accent) {
  const base = BASES[appearance];
  const accent = ACCENT_COLORS[accentName][appearance];
  // By day too, the brighter night colours make the cleaner tints.
  const tint = (color: string) =>
    blend(color, base.dark ? base.card : base.background, 0.17);
  return {
    ...base,
    appearance,
    accent,
    accentTint: tint(ACCENT_COLORS[accentName].night),
    dangerTint: tint(BASES.night.danger),
    scrim: '#00000080',
  };
}

export type Theme = ReturnType<typeof createTheme>;
