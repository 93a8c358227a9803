import { z } from 'zod';
import { CALENDARS } from './event';

// prettier-ignore
export const LANGUAGE_CODES = [
  'en', 'ar', 'fa', 'ur', 'he', 'tr', 'id', 'ms', 'bn', 'hi', 'sw', 'fr', 'de', 'es',
  'pt', 'it', 'nl', 'sv', 'pl', 'ru', 'uk', 'el', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'th', 'vi',
] as const;
export const THEMES = ['day', 'night', 'system'] as const;
export const ACCENTS = ['teal', 'purple', 'green', 'blue', 'orange'] as const;
export const HOME_VIEWS = ['list', 'timeline', 'wallet'] as const;
export const SORT_ORDERS = ['soonest', 'newest', 'title'] as const;
export const AI_PROVIDERS = ['builtin', 'openai', 'gemini'] as const;
export const HIJRI_SHIFTS = [-2, -1, 0, 1, 2] as const;

/** The settings that travel in a backup. */
export const preferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGE_CODES).nullable().default(null),
  theme: z.enum(THEMES).default('system'),
  accent: z.enum(ACCENTS).default('teal'),
  defaultCalendar: z.enum(CALENDARS).default('gregorian'),
  /** How many days after Umm al-Qura's each Hijri month starts. */
  hijriShift: z.literal(HIJRI_SHIFTS).default(0),
  /** Null follows the language's custom. */
  digits: z.enum(['native', 'latin']).nullable().default(null),
  homeView: z.enum(HOME_VIEWS).default('list'),
  sortOrder: z.enum(SORT_ORDERS).default('soonest'),
});

export const settingsSchema = preferencesSchema.extend({
  onboarded: z.boolean().default(false),
  aiConsent: z.boolean().default(false),
  aiProvider: z.enum(AI_PROVIDERS).default('builtin'),
});

export type LanguageCode = (typeof LANGUAGE_CODES)[number];
export type Accent = (typeof ACCENTS)[number];
export type HomeView = (typeof HOME_VIEWS)[number];
export type SortOrder = (typeof SORT_ORDERS)[number];
export type AiProvider = (typeof AI_PROVIDERS)[number];
export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
