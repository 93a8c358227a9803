import { latinDigits } from '../text/digits';

/**
 * Accents, Hebrew points, Arabic vowel marks, hamza and tatweel, and invisible
 * joiners and direction marks. Indic and Thai marks are vowels, and stay.
 */
const IGNORED =
  /[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u0621\u0640\u00AD\u200B-\u200F\u2066-\u2069]+/g;

/** Letters that Unicode does not decompose, but that people type for each other. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  'ı': 'i', 'ς': 'σ', 'ß': 'ss', 'ø': 'o', 'ł': 'l', 'đ': 'd', 'æ': 'ae', 'œ': 'oe', '’': "'",
  '\u0671': '\u0627', // alef wasla
  '\u0649': '\u064A', '\u06CC': '\u064A', '\u06D2': '\u064A', // yeh
  '\u06A9': '\u0643', // kaf
  '\u0629': '\u0647', '\u06BE': '\u0647', '\u06C1': '\u0647', '\u06C3': '\u0647', '\u06D5': '\u0647', // heh
};

const VARIANTS = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which two texts are compared. */
export const fold = (text: string) =>
  latinDigits(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED, '')
      .replace(VARIANTS, letter => PLAIN[letter]),
  );
