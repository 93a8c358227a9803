import { z } from 'zod';
import { dateProblem } from '../calendar/validate';
import { BACKUP_VERSION, type BackupFile, backupFileSchema } from './format';
import { checkLimit } from './limits';
import { BackupError } from './problem';

const SHOWN_VALUE_LENGTH = 40;

/** What every version has, and so what tells a backup from another app's file. */
const envelopeSchema = z.object({
  // A version typed as text is a fault in a backup, and is named as one below.
  version: z.coerce.number().int().min(1),
  events: z.custom<unknown[]>(Array.isArray),
});

function describe(path: PropertyKey[], value: unknown) {
  const place = z.core.toDotPath(path);
  if (value === undefined) {
    return place;
  }
  const text = JSON.stringify(value);
  const rest = text.length > SHOWN_VALUE_LENGTH ? '…' : '';
  return `${place} = ${text.slice(0, SHOWN_VALUE_LENGTH)}${rest}`;
}

const invalid = (path: PropertyKey[], value: unknown) =>
  new BackupError({ kind: 'invalidRecord', where: describe(path, value) });

function checkShape(json: unknown): BackupFile {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    throw new BackupError({ kind: 'notBackup' });
  }
  if (envelope.version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newer' });
  }
  checkLimit('events', envelope.events.length);

  const result = backupFileSchema.safeParse(json, { reportInput: true });
  if (!result.success) {
    const [{ path, input }] = result.error.issues;
    throw invalid(path, input);
  }
  return result.data;
}

function checkDates({ events }: BackupFile) {
  events.forEach((event, index) => {
    const kind = dateProblem(event);
    if (kind) {
      const field = event.calendar === 'hijri' ? 'hijriDate' : 'startAt';
      const where = describe(['events', index, field], event[field]);
      throw new BackupError({ kind, where });
    }
  });
}

/** No id comes twice, and every reminder and checklist item has its event. */
function checkIds(file: BackupFile) {
  const eventIds = new Set(file.events.map(({ id }) => id));
  const lists = ['events', 'categories', 'reminders', 'checklists'] as const;
  for (const list of lists) {
    const records: { id: string; eventId?: string }[] = file[list];
    const seen = new Set<string>();
    records.forEach(({ id, eventId = '' }, index) => {
      if (eventId && !eventIds.has(eventId)) {
        throw invalid([list, index, 'eventId'], eventId);
      }
      if (seen.has(eventId + id)) {
        throw invalid([list, index, 'id'], id);
      }
      seen.add(eventId + id);
    });
  }
}

/** Throws a `BackupError` that names the first fault. */
export function validateBackup(json: unknown): BackupFile {
  const file = checkShape(json);
  checkDates(file);
  checkIds(file);
  return file;
}
