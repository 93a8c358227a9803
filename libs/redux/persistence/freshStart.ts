import {
  type CalendarLinks,
  calendarLinksSchema,
} from '../../common/models/calendarLinks';
import type { KeyValueStore } from '../../common/services/storage';
import { isPieceKey } from './layout';
import { clearStored, createWriter } from './writer';

/** Tries every piece, since the manifest may be what is broken. */
async function findCalendarLinks(storage: KeyValueStore) {
  const links: CalendarLinks = { byEvent: {} };
  for (const key of (await storage.keys()).filter(isPieceKey)) {
    try {
      const piece: unknown = JSON.parse((await storage.get(key)) ?? '');
      Object.assign(links.byEvent, calendarLinksSchema.parse(piece).byEvent);
    } catch {
      // It is damaged, or another slice's.
    }
  }
  return links;
}

/** Keeps only the calendar links, by which the listener removes their entries. */
export async function storeFreshStart(storage: KeyValueStore) {
  const calendarLinks = await findCalendarLinks(storage);
  await createWriter(storage, await clearStored(storage)).write({
    calendarLinks,
  });
}
