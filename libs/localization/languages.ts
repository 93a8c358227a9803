import { LANGUAGE_CODES, type LanguageCode } from '../common/models/settings';
import type { Typeface } from '../styles/type';

export interface Language {
  /** Its name in itself. */
  name: string;
  typeface: Typeface;
  rtl?: boolean;
  /** Its own digits, where it has them, and whether they are the custom. */
  digits?: { set: string; usual: boolean };
  /** 0 is Sunday. */
  firstWeekday: number;
}

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

// prettier-ignore
export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { name: 'English', typeface: 'inter', firstWeekday: MONDAY },
  ar: { name: 'العربية', typeface: 'arabic', firstWeekday: SATURDAY, rtl: true, digits: { set: '٠١٢٣٤٥٦٧٨٩', usual: true } },
  fa: { name: 'فارسی', typeface: 'arabic', firstWeekday: SATURDAY, rtl: true, digits: { set: '۰۱۲۳۴۵۶۷۸۹', usual: true } },
  ur: { name: 'اردو', typeface: 'arabic', firstWeekday: SUNDAY, rtl: true, digits: { set: '۰۱۲۳۴۵۶۷۸۹', usual: false } },
  he: { name: 'עברית', typeface: 'system', firstWeekday: SUNDAY, rtl: true },
  tr: { name: 'Türkçe', typeface: 'inter', firstWeekday: MONDAY },
  id: { name: 'Bahasa Indonesia', typeface: 'inter', firstWeekday: SUNDAY },
  ms: { name: 'Bahasa Melayu', typeface: 'inter', firstWeekday: MONDAY },
  bn: { name: 'বাংলা', typeface: 'system', firstWeekday: SUNDAY, digits: { set: '০১২৩৪৫৬৭৮৯', usual: true } },
  hi: { name: 'हिन्दी', typeface: 'system', firstWeekday: SUNDAY, digits: { set: '०१२३४५६७८९', usual: false } },
  sw: { name: 'Kiswahili', typeface: 'inter', firstWeekday: MONDAY },
  fr: { name: 'Français', typeface: 'inter', firstWeekday: MONDAY },
  de: { name: 'Deutsch', typeface: 'inter', firstWeekday: MONDAY },
  es: { name: 'Español', typeface: 'inter', firstWeekday: MONDAY },
  pt: { name: 'Português', typeface: 'inter', firstWeekday: SUNDAY },
  it: { name: 'Italiano', typeface: 'inter', firstWeekday: MONDAY },
  nl: { name: 'Nederlands', typeface: 'inter', firstWeekday: MONDAY },
  sv: { name: 'Svenska', typeface: 'inter', firstWeekday: MONDAY },
  pl: { name: 'Polski', typeface: 'inter', firstWeekday: MONDAY },
  ru: { name: 'Русский', typeface: 'inter', firstWeekday: MONDAY },
  uk: { name: 'Українська', typeface: 'inter', firstWeekday: MONDAY },
  el: { name: 'Ελληνικά', typeface: 'inter', firstWeekday: MONDAY },
  'zh-Hans': { name: '简体中文', typeface: 'system', firstWeekday: MONDAY },
  'zh-Hant': { name: '繁體中文', typeface: 'system', firstWeekday: SUNDAY },
  ja: { name: '日本語', typeface: 'system', firstWeekday: SUNDAY },
  ko: { name: '한국어', typeface: 'system', firstWeekday: SUNDAY },
  th: { name: 'ไทย', typeface: 'system', firstWeekday: SUNDAY, digits: { set: '๐๑๒๓๔๕๖๗๘๙', usual: false } },
  vi: { name: 'Tiếng Việt', typeface: 'inter', firstWeekday: MONDAY },
};

/** Older Android versions still report these retired codes. */
const RETIRED_CODES: Record<string, string> = { iw: 'he', in: 'id' };

/** The app's language for one of the phone's tags, if it has one. */
function languageOfTag(tag: string): LanguageCode | undefined {
  const [base] = tag.split('-');
  if (base === 'zh') {
    return /^zh-(Hant|TW|HK|MO)/.test(tag) ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_CODES.find(code => code === (RETIRED_CODES[base] ?? base));
}

export const bestLanguage = (tags: string[]): LanguageCode =>
  tags.map(languageOfTag).find(Boolean) ?? 'en';

/** The language with the phone's region for it, which decides how dates are ordered. */
export function regionalTag(code: LanguageCode, tags: string[]): string {
  const region = tags
    .find(tag => languageOfTag(tag) === code)
    ?.match(/-[A-Z]{2}\b/)?.[0];
  return code + (region ?? (code === 'en' ? '-GB' : ''));
}
