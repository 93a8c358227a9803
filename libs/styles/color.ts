const MIN_CONTRAST = 4.5;

function channels(hex: string) {
  const digits =
    hex.length === 4 ? hex.slice(1).replace(/./g, '$&$&') : hex.slice(1);
  return [0, 2, 4].map(at => parseInt(digits.slice(at, at + 2), 16));
}

/** `color` laid over `ground` at an opacity, as a solid colour. */
export function blend(color: string, ground: string, opacity: number) {
  const under = channels(ground);
  const mixed = channels(color).map((value, index) =>
    Math.round(value * opacity + under[index] * (1 - opacity)),
  );
  return `#${mixed.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string) {
  const [red, green, blue] = channels(hex)
    .map(value => value / 255)
    .map(v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio. */
export function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The colour, darkened just enough to carry white text. */
export const underWhiteText = (color: string): string =>
  contrast(color, '#FFFFFF') >= MIN_CONTRAST
    ? color
    : underWhiteText(blend(color, '#000000', 0.95));
