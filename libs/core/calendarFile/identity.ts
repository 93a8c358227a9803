import { parse as parseId, v5 as derivedId } from 'uuid';
import type { Block } from './blocks';
import { once } from './once';
import { propertyOf, textOf } from './property';
import { type Stamp, stampsOf } from './stamp';

/** Changing this, or what goes into a key, would make every file look new. */
const NAMESPACE = parseId('da700000-0000-4000-8000-1c5000000000');
const CONTENT = [
  'SUMMARY',
  'DTSTART',
  'RRULE',
  'LOCATION',
  'FN',
  'N',
  'NICKNAME',
  'ORG',
  'BDAY',
] as const;

export const eventIdOf = (key: string) => derivedId(key, NAMESPACE);

/** Counts on from the event's id, which spares a hash for each reminder. */
export function reminderIdOf(eventId: string, index: number) {
  const serial = parseInt(eventId.slice(-8), 16) + index + 1;
  return eventId.slice(0, -8) + serial.toString(16).padStart(8, '0').slice(-8);
}

const contentOf = (block: Block) =>
  CONTENT.map(name => textOf(block, name)).join('\n');
const sequenceOf = (block: Block) => +textOf(block, 'SEQUENCE') || 0;

/** Tells a file's entries apart, in a way that holds from one export to the next. */
export function identitiesOf(blocks: Block[]) {
  const uids = new Map<Block, string>();
  const newest = new Map<string, Block>();
  const moved = new Map<string | undefined, Stamp[]>();
  const contentOfOwner = once(contentOf);

  for (const block of blocks) {
    const series = textOf(block, 'UID').replaceAll(' ', '');
    if (!series || !block.closed) {
      continue;
    }
    const instance = propertyOf(block, 'RECURRENCE-ID');
    const uid = instance ? `${series}\n${instance.values[0].trim()}` : series;
    const rival = newest.get(uid);
    uids.set(block, uid);
    if (!rival || sequenceOf(block) > sequenceOf(rival)) {
      newest.set(uid, block);
    }
    if (instance) {
      const starts = moved.get(series) ?? [];
      starts.push(...stampsOf(instance));
      moved.set(series, starts);
    }
  }

  return {
    /** The starts of a repeating event that have entries of their own. */
    movedStarts: (block: Block) => moved.get(uids.get(block)) ?? [],

    /** Null for an entry that a copy or a later revision in the file replaces. */
    keyOf(block: Block): string | null {
      const uid = uids.get(block) ?? '';
      const owner = newest.get(uid);
      if (owner === block) {
        return uid;
      }
      // Some generators leave the UID out, and some give every event the same.
      const content = contentOf(block);
      const replaced =
        owner &&
        (sequenceOf(block) < sequenceOf(owner) ||
          content === contentOfOwner(owner));
      return replaced ? null : `${uid}\n${content}`;
    },
  };
}
