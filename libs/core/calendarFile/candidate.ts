import { LIMITS } from '../../common/limits';
import {
  builtInKeyOf,
  type Category,
  suggestedIcon,
} from '../../common/models/category';
import type { CountdownEvent } from '../../common/models/event';
import { createEvent } from '../events/create';
import { clip } from '../text/clip';
import type { Candidate, Change, Reading } from './entry';
import { reminderIdOf } from './identity';
import { UNREADABLE } from './property';

export interface Surroundings {
  now: number;
  categories: Category[];
  /** The title of an entry that has none. */
  untitled: string;
}

/** Calendar apps name their categories in the singular. */
const singular = (name: string) => name.replace(/ies$/, 'y').replace(/s$/, '');

function filingsByName(categories: Category[]) {
  const filings = new Map<
    string,
    Pick<CountdownEvent, 'categoryId' | 'icon'>
  >();
  for (const { id, name } of categories) {
    const key = builtInKeyOf(id);
    const icon = suggestedIcon(id);
    for (const alias of key ? [name, key, singular(key)] : [name]) {
      filings.set(alias.toLowerCase(), { categoryId: id, icon });
    }
  }
  return filings;
}

/** Makes events of readings, within the app's limits, and names what those cost. */
export function candidateMaker({ now, categories, untitled }: Surroundings) {
  const filings = filingsByName(categories);

  return (id: string, title: string, reading: Reading): Candidate => {
    const changes = new Set(reading.changes);
    function fit(text: string, limit: number, cut: Change) {
      if (text.length <= limit) {
        return text;
      }
      changes.add(cut);
      return clip(text, limit);
    }
    if (!title) {
      changes.add('noTitle');
    }
    const { place, notes, alarms } = reading;
    if (
      [title, place, notes, ...alarms.map(alarm => alarm.message)].some(text =>
        text.includes(UNREADABLE),
      )
    ) {
      changes.add('textDamaged');
    }

    const event = createEvent(
      {
        id,
        title: fit(title || untitled, LIMITS.title, 'titleCut'),
        place: place || null,
        notes: fit(notes, LIMITS.notes, 'notesCut'),
        reminders: alarms.map((alarm, index) => ({
          ...alarm,
          id: reminderIdOf(id, index),
          eventId: id,
          message: fit(alarm.message, LIMITS.reminderMessage, 'messageCut'),
          scheduledNotificationId: null,
        })),
        ...reading.schedule,
        ...reading.categoryNames
          .map(name => filings.get(name.trim().toLowerCase()))
          .find(Boolean),
      },
      now,
    );
    return { event, changes: [...changes] };
  };
}
