/** A BEGIN…END component, with the unfolded lines that the import reads. */
export interface Block {
  kind: string;
  /** By property name. The lines are still bytes, one to a character. */
  lines: Partial<Record<PropertyName, string[]>>;
  children: Block[];
  /** Which of the file's calendars holds it. Zone names are local to one. */
  calendar: number;
  /** Its calendar is a notice of cancellation. */
  withdrawn: boolean;
  closed: boolean;
  /** It lost a line: a property with a broken name, or a text that ran on unfolded. */
  torn: boolean;
}

// prettier-ignore
const PROPERTY_NAMES = [
  'UID', 'SEQUENCE', 'STATUS', 'SUMMARY', 'DESCRIPTION', 'LOCATION', 'CATEGORIES',
  'DTSTART', 'DTEND', 'DURATION', 'X-MICROSOFT-CDO-ALLDAYEVENT',
  'RRULE', 'EXRULE', 'RDATE', 'EXDATE', 'RECURRENCE-ID',
  'ACTION', 'TRIGGER', 'REPEAT', 'AALARM', 'DALARM',
  'TZID', 'TZOFFSETFROM', 'TZOFFSETTO',
  'FN', 'N', 'ORG', 'NICKNAME', 'BDAY', 'X-ALTBDAY',
] as const;

export type PropertyName = (typeof PROPERTY_NAMES)[number];

const READ = new Set<string>(PROPERTY_NAMES);
const FRAMING = new Set(['BEGIN', 'END', 'METHOD']);
const TEXTS = new Set(['SUMMARY', 'DESCRIPTION', 'LOCATION', 'FN', 'N']);
const ENTRIES = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE', 'VCARD']);

/** A byte-order mark, a vCard group such as `item1.`, then the name. */
const NAME = /^(?:\xEF\xBB\xBF)?(?:[\w-]+\.)?([\w-]+)[;:]/;
export const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

/** Calls back with each unfolded line. One that is no property has no name. */
function eachLine(bytes: string, visit: (name: string, line: string) => void) {
  const lineEnd = bytes.includes('\n') ? '\n' : '\r';
  let name = '';
  let parts: string[] = [];
  let wanted = false;
  let quoted = false;
  let softBreak = false;

  for (let from = 0; from < bytes.length;) {
    const found = bytes.indexOf(lineEnd, from);
    const next = found < 0 ? bytes.length : found;
    let end = next;
    while (end > from && bytes[end - 1] === '\r') {
      end -= 1;
    }
    let part = bytes.slice(from, end);
    from = next + 1;

    if (!softBreak) {
      if (part[0] === ' ' || part[0] === '\t') {
        part = part.slice(1);
      } else if (part) {
        if (parts.length > 0) {
          visit(name, parts.join(''));
          parts = [];
        }
        const afterText = TEXTS.has(name);
        name = NAME.exec(part)?.[1].toUpperCase() ?? '';
        wanted = name
          ? READ.has(name) || FRAMING.has(name)
          : afterText || part.includes(':');
        quoted = part.trimEnd().endsWith('=') && QUOTED_PRINTABLE.test(part);
      }
    }
    softBreak = quoted && part.trimEnd().endsWith('=');
    if (wanted) {
      parts.push(softBreak ? part.trimEnd().slice(0, -1) : part);
    }
  }
  if (parts.length > 0) {
    visit(name, parts.join(''));
  }
}

/**
 * Splits a file into its entries. ical.js would give up on the whole file at
 * its first bad line, and would spend most of its time on guests and photos.
 */
export function splitBlocks(bytes: string): Block[] {
  const entries: Block[] = [];
  let open: Block[] = [];
  let calendar = 0;
  let withdrawn = false;

  function begin(kind: string) {
    const block: Block = {
      kind,
      lines: {},
      children: [],
      calendar,
      withdrawn,
      closed: false,
      torn: false,
    };
    if (kind === 'VCALENDAR') {
      calendar += 1;
      withdrawn = false;
      open = [];
    } else if (ENTRIES.has(kind)) {
      entries.push(block);
      open = [block];
    } else if (open.length > 0) {
      open[0].children.push(block);
      open.push(block);
    }
  }

  function end(kind: string) {
    if (kind === open[0]?.kind) {
      open[0].closed = open.length === 1;
      open = [];
    } else if (kind === open[open.length - 1]?.kind) {
      open.pop();
    }
  }

  eachLine(bytes, (name, line) => {
    const block: Block | undefined = open[open.length - 1];
    if (FRAMING.has(name)) {
      const value = line
        .slice(line.indexOf(':') + 1)
        .trim()
        .toUpperCase();
      if (name === 'BEGIN') {
        begin(value);
      } else if (name === 'END') {
        // Joined files that had no last line break give END:VCARDBEGIN:VCARD.
        const [ended, begun] = value.split('BEGIN:');
        end(ended);
        if (begun) {
          begin(begun);
        }
      } else {
        withdrawn = value === 'CANCEL';
      }
    } else if (block && name) {
      (block.lines[name as PropertyName] ??= []).push(line);
    } else if (block) {
      block.torn = true;
    }
  });
  return entries;
}
