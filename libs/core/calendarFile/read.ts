import { LIMITS } from '../../common/limits';
import type { Category } from '../../common/models/category';
import type { CountdownEvent } from '../../common/models/event';
import type { At } from '../calendar/zone';
import { clip } from '../text/clip';
import { type Block, splitBlocks } from './blocks';
import { readEvent } from './calendarEntry';
import { candidateMaker } from './candidate';
import { clocksOf } from './clock';
import { contactName, readBirthday } from './contactEntry';
import type { Candidate, Reading, Refusal, Skipped } from './entry';
import { eventIdOf, identitiesOf } from './identity';
import { textOf } from './property';

export interface ImportContext {
  at: At;
  /** What the app holds already. */
  events: CountdownEvent[];
  categories: Category[];
  /** The title of an entry that has none. */
  untitled: string;
}

function titleOf(block: Block) {
  const title =
    block.kind === 'VCARD' ? contactName(block) : textOf(block, 'SUMMARY');
  return title.replace(/[\r\n\t]+/g, ' ');
}

/** Finds an event that was typed in, or that came from a file with other UIDs. */
const likeness = ({ title, startAt, repeat, place }: CountdownEvent) =>
  `${startAt} ${repeat} ${title}\n${place}`;

/**
 * Reads an .ics or .vcf file, given as one byte to a character. Each of its
 * entries comes out once, in order, and only when asked for.
 */
export function* readEntries(
  bytes: string,
  context: ImportContext,
): Generator<Candidate | Skipped> {
  const { at, events, categories, untitled } = context;
  const blocks = splitBlocks(bytes);
  const makeClock = clocksOf(blocks, at);
  const identities = identitiesOf(blocks);
  const makeCandidate = candidateMaker({ now: at.now, categories, untitled });
  const heldIds = new Set(events.map(event => event.id));
  const heldLikenesses = new Set(events.map(likeness));
  const seenKeys = new Set<string>();

  function readBlock(block: Block, title: string): Reading | Refusal {
    if (!block.closed) {
      return { reason: 'damaged' };
    }
    if (block.kind === 'VEVENT') {
      return readEvent(block, title, makeClock, identities.movedStarts(block));
    }
    return block.kind === 'VCARD'
      ? readBirthday(block)
      : { reason: 'notAnEvent' };
  }

  function judge(block: Block, title: string): Candidate | Refusal {
    const reading = readBlock(block, title);
    if ('reason' in reading) {
      return reading;
    }
    const key = identities.keyOf(block);
    if (key === null || seenKeys.has(key)) {
      return { reason: 'duplicate' };
    }
    seenKeys.add(key);
    if (block.torn) {
      reading.changes.push('textDamaged');
    }
    const candidate = makeCandidate(eventIdOf(key), title, reading);
    const { event } = candidate;
    return heldIds.has(event.id) || heldLikenesses.has(likeness(event))
      ? { reason: 'alreadyAdded' }
      : candidate;
  }

  for (const block of blocks) {
    if (block.kind !== 'VTIMEZONE') {
      const title = titleOf(block);
      const entry = judge(block, title);
      yield 'event' in entry
        ? entry
        : {
            title: clip(title || untitled, LIMITS.title),
            reason: entry.reason,
            date: entry.date && clip(entry.date, LIMITS.title),
          };
    }
  }
}
