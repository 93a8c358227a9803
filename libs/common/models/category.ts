import { z } from 'zod';
import { LIMITS } from '../limits';
import { DEFAULT_ICON } from './event';
import { idSchema } from './fields';

export const categorySchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(LIMITS.categoryName),
  color: z.string().regex(/^#([0-9a-f]{3}){1,2}$/i),
  builtIn: z.boolean(),
});

export type Category = z.infer<typeof categorySchema>;

const builtInId = (serial: number) =>
  `da700000-0000-4000-8000-00000000000${serial}`;

/**
 * The ids are the same on every phone. While a built-in category keeps the
 * name below, it is shown in the app's language.
 */
export const BUILT_IN_CATEGORIES = {
  birthdays: {
    id: builtInId(1),
    name: 'Birthdays',
    color: '#D6336C',
    icon: 'gift',
  },
  trips: {
    id: builtInId(2),
    name: 'Trips',
    color: '#1971C2',
    icon: 'airplane',
  },
  weddings: {
    id: builtInId(3),
    name: 'Weddings',
    color: '#9C36B5',
    icon: 'heart',
  },
  exams: { id: builtInId(4), name: 'Exams', color: '#D9480F', icon: 'school' },
  anniversaries: {
    id: builtInId(5),
    name: 'Anniversaries',
    color: '#5B47D6',
    icon: 'rose',
  },
  appointments: {
    id: builtInId(6),
    name: 'Appointments',
    color: '#5F6B7A',
    icon: 'medkit',
  },
  holidays: {
    id: builtInId(7),
    name: 'Holidays',
    color: '#2B8A3E',
    icon: 'moon',
  },
} as const;

export type BuiltInCategoryKey = keyof typeof BUILT_IN_CATEGORIES;

export const BUILT_IN_CATEGORY_KEYS = Object.keys(
  BUILT_IN_CATEGORIES,
) as BuiltInCategoryKey[];

export const DEFAULT_CATEGORIES: Category[] = Object.values(
  BUILT_IN_CATEGORIES,
).map(({ id, name, color }) => ({ id, name, color, builtIn: true }));

export const builtInKeyOf = (categoryId: string | null) =>
  BUILT_IN_CATEGORY_KEYS.find(
    key => BUILT_IN_CATEGORIES[key].id === categoryId,
  );

/** The icon that an event in this category starts with. */
export function suggestedIcon(categoryId: string | null) {
  const key = builtInKeyOf(categoryId);
  return key ? BUILT_IN_CATEGORIES[key].icon : DEFAULT_ICON;
}
