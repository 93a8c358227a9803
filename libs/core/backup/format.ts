import { z } from 'zod';
import { type Category, categorySchema } from '../../common/models/category';
import {
  checklistItemSchema,
  type CountdownEvent,
  eventRecordSchema,
  reminderSchema,
} from '../../common/models/event';
import {
  type Achievement,
  achievementSchema,
} from '../../common/models/progress';
import {
  type Preferences,
  preferencesSchema,
} from '../../common/models/settings';

export const BACKUP_VERSION = 1;

/** What a backup holds, in the shape that the store keeps it in. */
export interface BackupData {
  events: CountdownEvent[];
  categories: Category[];
  achievements: Achievement[];
  preferences: Partial<Preferences>;
}

export const backupFileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  events: z.array(eventRecordSchema),
  categories: z.array(categorySchema),
  reminders: z.array(reminderSchema),
  checklists: z.array(checklistItemSchema),
  achievements: z.array(achievementSchema),
  settings: z.record(z.string(), z.unknown()).nullish(),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

/**
 * Keeps the preferences that this release understands. Nothing about AI passes,
 * and a later release's language or accent does not stand in the events' way.
 */
export const preferencesIn = (
  settings: Record<string, unknown>,
): Partial<Preferences> =>
  Object.fromEntries(
    Object.entries(preferencesSchema.shape)
      .filter(([key, field]) => field.unwrap().safeParse(settings[key]).success)
      .map(([key]) => [key, settings[key]]),
  );

export const photoNamesOf = (events: CountdownEvent[]) => [
  ...new Set(events.flatMap(event => event.backgroundUri ?? [])),
];

/** The text of events.json. Ids that only this phone knows are left out. */
export function writeBackup(data: BackupData): string {
  const file: BackupFile = {
    version: BACKUP_VERSION,
    events: [],
    categories: data.categories,
    reminders: [],
    checklists: [],
    achievements: data.achievements,
    settings: preferencesIn(data.preferences),
  };
  for (const { reminders, checklist, ...event } of data.events) {
    const eventId = event.id;
    file.events.push({ ...event, deviceCalendarEventId: null });
    for (const reminder of reminders) {
      file.reminders.push({
        ...reminder,
        eventId,
        scheduledNotificationId: null,
      });
    }
    for (const item of checklist) {
      file.checklists.push({ ...item, eventId });
    }
  }
  // Unescaped, a replacement character tells the reader that text was lost.
  return JSON.stringify(file).replaceAll('\ufffd', '\\ufffd');
}
