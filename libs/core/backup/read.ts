import {
  builtInKeyOf,
  type Category,
  DEFAULT_CATEGORIES,
} from '../../common/models/category';
import type { CountdownEvent } from '../../common/models/event';
import { type BackupData, preferencesIn } from './format';
import { BackupError } from './problem';
import { validateBackup } from './validate';

function parseJson(text: string): unknown {
  // Bytes that are not UTF-8 were read as this character, and their text is lost.
  if (text.includes('\ufffd')) {
    throw new BackupError({ kind: 'notJson' });
  }
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    throw new BackupError({ kind: 'notJson' });
  }
}

/** A built-in category under another id is still the built-in one. */
const ownIdOf = ({ id, name, builtIn }: Category) =>
  builtIn && !builtInKeyOf(id)
    ? (DEFAULT_CATEGORIES.find(own => own.name === name)?.id ?? id)
    : id;

/** Reads the text of events.json whole, or throws a `BackupError`. */
export function readBackup(text: string): BackupData {
  const file = validateBackup(parseJson(text));

  const categories = new Map<string, Category>();
  const ownIds = new Map<string | null, string>();
  for (const category of file.categories) {
    const id = ownIdOf(category);
    ownIds.set(category.id, id);
    categories.set(id, categories.get(id) ?? { ...category, id });
  }

  const events = new Map<string, CountdownEvent>();
  for (const event of file.events) {
    events.set(event.id, {
      ...event,
      categoryId: ownIds.get(event.categoryId) ?? event.categoryId,
      deviceCalendarEventId: null,
      reminders: [],
      checklist: [],
    });
  }
  for (const reminder of file.reminders) {
    events
      .get(reminder.eventId)
      ?.reminders.push({ ...reminder, scheduledNotificationId: null });
  }
  for (const item of file.checklists) {
    events.get(item.eventId)?.checklist.push(item);
  }
  for (const { checklist } of events.values()) {
    checklist.sort((a, b) => a.position - b.position);
  }

  return {
    events: [...events.values()],
    categories: [...categories.values()],
    achievements: file.achievements,
    preferences: preferencesIn(file.settings ?? {}),
  };
}
