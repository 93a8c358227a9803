import { ACCENTS } from '../common/models/settings';
import { blend, contrast, underWhiteText } from './color';
import { createTheme, TILES } from './theme';

const themes = ['day', 'night'].flatMap(appearance =>
  ACCENTS.map(accent => [appearance, accent]),
);

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(themes)(
  'all text has a contrast of 4.5 by %s in %s',
  (appearance, accent) => {
    const theme = createTheme(appearance, accent);
    const filled = ground =>
      blend(theme.fill, ground, parseInt(theme.fill.slice(7), 16) / 255);
    const colors = {
      ...theme,
      field: filled(theme.background),
      cardField: filled(theme.card),
    };
    const grounds = {
      text: [
        'background',
        'card',
        'field',
        'thumb',
        'accentTint',
        'dangerTint',
        'warningTint',
      ],
      secondary: ['background', 'card', 'field', 'cardField'],
      accent: ['background', 'card'],
      danger: ['background', 'card'],
      warning: ['warningTint'],
      onAccent: ['accent', 'danger'],
    };
    const weak = Object.entries(grounds).flatMap(([text, names]) =>
      names
        .filter(name => contrast(colors[text], colors[name]) < 4.5)
        .map(name => `${text} on ${name}`),
    );
    expect(weak).toEqual([]);
  },
);

test.each([...Object.values(TILES), '#FFF', '#FFFF00'])(
  'a card of %s carries white text',
  color => {
    expect(contrast(underWhiteText(color), '#FFFFFF')).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);
