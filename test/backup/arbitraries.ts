import fc from 'fast-check';
import { LIMITS } from '../../libs/common/limits';
import { DEFAULT_CATEGORIES } from '../../libs/common/models/category';
import { OFFSET_UNITS, REPEATS } from '../../libs/common/models/event';
import {
  ACCENTS,
  HIJRI_SHIFTS,
  HOME_VIEWS,
  LANGUAGE_CODES,
  THEMES,
} from '../../libs/common/models/settings';
import { dayToDate } from '../../libs/core/calendar/months';
import { FIRST_DAY, LAST_DAY } from '../../libs/core/calendar/series';
import { startAtText, timeText } from '../../libs/core/calendar/wallText';
import { ACHIEVEMENT_KEYS } from '../../libs/core/stats/achievements';
import { aChecklistItem, anEvent, anId, aReminder } from '../support/records';

const PHOTO_NAMES = ['a.jpg', 'two words.jpg', 'صورة.jpg', '100%.jpg'];

const AWKWARD = [
  '"',
  '\\',
  '\r',
  '\n',
  '\0',
  '\ufeff',
  '\ufffd',
  '\ud83c',
  'ع',
  '🌙',
];

const text = (limit: number, minLength = 0) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
    minLength,
    maxLength: limit / 2,
  });

const minute = fc.nat(24 * 60 - 1);
const instant = fc
  .integer({ min: 0, max: 4e12 })
  .map(time => new Date(time).toISOString());

const schedule = fc
  .tuple(fc.integer({ min: FIRST_DAY, max: LAST_DAY }), minute, fc.boolean())
  .map(([day, time, hijri]) => ({
    startAt: startAtText(day, time),
    calendar: hijri ? ('hijri' as const) : ('gregorian' as const),
    hijriDate: hijri ? dayToDate('hijri', day) : null,
  }));

const reminder = fc
  .record(
    {
      offsetValue: fc.nat(LIMITS.reminderOffset),
      offsetUnit: fc.constantFrom(...OFFSET_UNITS),
      message: text(LIMITS.reminderMessage),
      timeOfDay: minute.map(timeText),
    },
    { requiredKeys: [] },
  )
  .map(aReminder);

const item = fc
  .record({ text: text(LIMITS.checklistText, 1), done: fc.boolean() })
  .map(aChecklistItem);

const event = (categoryIds: string[]) =>
  fc
    .tuple(
      schedule,
      fc.record(
        {
          title: text(LIMITS.title, 1),
          allDay: fc.boolean(),
          repeat: fc.constantFrom(...REPEATS),
          categoryId: fc.constantFrom(null, ...categoryIds),
          icon: text(20),
          place: text(100),
          notes: text(LIMITS.notes),
          backgroundUri: fc.constantFrom(...PHOTO_NAMES),
          createdAt: instant,
          updatedAt: instant,
          pinned: fc.boolean(),
          yearUnknown: fc.boolean(),
          reminders: fc.array(reminder, { maxLength: 3 }),
          checklist: fc.array(item, { maxLength: 3 }),
        },
        { requiredKeys: [] },
      ),
    )
    .map(([when, rest]) => anEvent({ ...when, ...rest }));

const ownCategory = text(LIMITS.categoryName, 1).map(name => ({
  id: anId(),
  name,
  color: '#A86A00',
  builtIn: false,
}));

/** Anything that the app can come to hold. */
export const anyData = fc
  .tuple(
    fc.subarray(DEFAULT_CATEGORIES),
    fc.array(ownCategory, { maxLength: 3 }),
  )
  .map(lists => lists.flat())
  .chain(categories =>
    fc.record({
      categories: fc.constant(categories),
      events: fc.array(event(categories.map(({ id }) => id))),
      achievements: fc.uniqueArray(
        fc.record({
          key: fc.constantFrom(...ACHIEVEMENT_KEYS),
          unlockedAt: instant,
        }),
        { selector: ({ key }) => key },
      ),
      preferences: fc.record({
        language: fc.constantFrom(null, ...LANGUAGE_CODES),
        theme: fc.constantFrom(...THEMES),
        accent: fc.constantFrom(...ACCENTS),
        hijriShift: fc.constantFrom(...HIJRI_SHIFTS),
        homeView: fc.constantFrom(...HOME_VIEWS),
      }),
    }),
  );
