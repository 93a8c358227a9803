import {
  type Category,
  DEFAULT_CATEGORIES,
} from '../../common/models/category';
import type { CountdownEvent } from '../../common/models/event';
import { uniteAchievements } from '../stats/achievements';
import type { BackupData } from './format';
import { checkLimit } from './limits';

export type ImportMode = 'replace' | 'merge';

/** Each figure counts events. */
export interface ImportSummary {
  added: number;
  /** On the phone too, and now as the file has them. */
  updated: number;
  /** On the phone already, and still as they were. */
  kept: number;
  removed: number;
  /** Came without the photo that they name. */
  photoMissing: number;
  /** Came with "add to phone calendar" on, which is now off. */
  calendarOff: number;
}

export interface Import {
  mode: ImportMode;
  file: BackupData;
  /** Each photo that the zip holds, with the name that it has on the phone. */
  photoNames: ReadonlyMap<string, string>;
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map(item => [item.id, item]));

const isAsInstalled = ({ id, name, color }: Category) =>
  DEFAULT_CATEGORIES.some(
    own => own.id === id && own.name === name && own.color === color,
  );

/** Categories carry no date, so the phone's wins unless it was never changed. */
function mergeCategories(phone: Category[], file: Category[]) {
  const merged = byId(phone);
  for (const category of file) {
    const own = merged.get(category.id);
    if (!own || isAsInstalled(own)) {
      merged.set(category.id, category);
    }
  }
  return merged;
}

/** What the phone holds after an import. Throws when that is too many events. */
export function planImport(
  phone: Omit<BackupData, 'preferences'>,
  { mode, file, photoNames }: Import,
): { data: BackupData; summary: ImportSummary } {
  const merging = mode === 'merge';
  const start = merging
    ? phone
    : { events: [], categories: [], achievements: [] };
  const categories = mergeCategories(start.categories, file.categories);

  function adopt(event: CountdownEvent, own?: CountdownEvent): CountdownEvent {
    const { categoryId, backgroundUri: photo } = event;
    const ownPhoto = own?.backgroundUri === photo ? photo : null;
    return {
      ...event,
      categoryId: categoryId && categories.has(categoryId) ? categoryId : null,
      backgroundUri: photo && (photoNames.get(photo) ?? ownPhoto),
      // A new entry could double one that the old phone left in a shared calendar.
      addToDeviceCalendar: own?.addToDeviceCalendar ?? false,
      deviceCalendarEventId: own?.deviceCalendarEventId ?? null,
    };
  }

  const owned = byId(phone.events);
  const events = byId<CountdownEvent>(start.events);
  const counts = { added: 0, updated: 0, photoMissing: 0, calendarOff: 0 };
  for (const event of file.events) {
    const own = owned.get(event.id);
    const newerBy = own
      ? Date.parse(event.updatedAt) - Date.parse(own.updatedAt)
      : Infinity;
    const adopted = adopt(event, own);
    // A tie still differs where an earlier import came without the photo.
    const same =
      newerBy === 0 && !(adopted.backgroundUri && !own?.backgroundUri);
    if (merging && (same || newerBy < 0)) {
      continue;
    }
    events.set(event.id, adopted);
    if (!same) {
      counts[own ? 'updated' : 'added']++;
    }
    if (event.backgroundUri && !adopted.backgroundUri) {
      counts.photoMissing++;
    }
    if (event.addToDeviceCalendar && !adopted.addToDeviceCalendar) {
      counts.calendarOff++;
    }
  }
  checkLimit('events', events.size);

  const staying = events.size - counts.added;
  return {
    data: {
      events: [...events.values()],
      categories: [...categories.values()],
      achievements: uniteAchievements(start.achievements, file.achievements),
      preferences: merging ? {} : file.preferences,
    },
    summary: {
      ...counts,
      kept: staying - counts.updated,
      removed: phone.events.length - staying,
    },
  };
}
