import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import ICAL from 'ical.js';
import { type Block, type PropertyName, QUOTED_PRINTABLE } from './blocks';

export interface Property {
  /** By lower-case name. */
  params: Partial<Record<string, string>>;
  /** What its VALUE parameter says, in lower case. */
  type?: string;
  /** Unescaped. A list or a structured name has several. */
  values: string[];
}

const text = { defaultType: 'text' };

/** Leaves dates as written: ical.js would turn 30 February into 2 March. */
const DESIGN = {
  ...ICAL.design.icalendar,
  propertyGroups: true,
  value: { text: ICAL.design.icalendar.value.text },
  property: {
    summary: text,
    description: text,
    location: text,
    tzid: text,
    fn: text,
    nickname: text,
    categories: { ...text, multiValue: ',' },
    n: { ...text, structuredValue: ';' },
    org: { ...text, structuredValue: ';' },
    rdate: { ...text, multiValue: ',' },
    exdate: { ...text, multiValue: ',' },
  },
};

/** What a decoder puts in place of bytes that it cannot read. */
export const UNREADABLE = '\uFFFD';

/** Most lines have no parameter, and nothing to decode, unescape or split. */
const PLAIN_LINE = /^[\w-]+:([^\\,;\x80-\xFF]{0,200})$/;
const HIGH_BYTE = /[\x80-\xFF]/;
const CHARSET = /^[^:]*;CHARSET="?([\w-]+)/i;
const ESCAPED_BYTE = /[=]([0-9A-F]{2})/gi;
/** vCard 2.1 may leave a parameter's name out, which ical.js refuses. */
const NAMELESS_PARAM = /;[\w-]+(?=[;:])/g;
const UNQUOTED_HEAD = /^[^:"]*:?/;
/** A zone such as `GMT+03:00`, without the quotes that its colon needs. */
const UNQUOTED_ZONE = /^([^:]*;TZID=)([^":;]*\d:\d\d(?!\d)[^":;]*)(?=[;:])/i;

/** Decoded only now, since a fold may split a character and a line may name its own character set. */
function decode(line: string) {
  const valueAt = line.indexOf(':') + 1;
  const bytes = QUOTED_PRINTABLE.test(line)
    ? line.slice(0, valueAt) +
      line
        .slice(valueAt)
        .replace(ESCAPED_BYTE, (_, hex) =>
          String.fromCharCode(parseInt(hex, 16)),
        )
    : line;
  if (!HIGH_BYTE.test(bytes)) {
    return bytes;
  }
  const charset = CHARSET.exec(line)?.[1];
  return new TextDecoder(charset).decode(latin1fromString(bytes));
}

function parse(line: string): Property {
  const plain = PLAIN_LINE.exec(line);
  if (plain) {
    return { params: {}, values: [plain[1]] };
  }
  try {
    let decoded = decode(line);
    if (decoded.lastIndexOf(';', decoded.indexOf(':')) > 0) {
      decoded = decoded
        .replace(UNQUOTED_HEAD, head => head.replace(NAMELESS_PARAM, ''))
        .replace(UNQUOTED_ZONE, '$1"$2"');
    }
    const [, params, type, ...values] = ICAL.parse.property(decoded, DESIGN);
    return { params, type, values: values.flat() };
  } catch {
    return { params: {}, values: [UNREADABLE] };
  }
}

export const propertiesOf = (block: Block, name: PropertyName) =>
  block.lines[name]?.map(parse) ?? [];

export function propertyOf(block: Block, name: PropertyName) {
  const lines = block.lines[name];
  return lines && parse(lines[0]);
}

/** Empty when the block has no such property. */
export const textOf = (block: Block, name: PropertyName) =>
  propertyOf(block, name)?.values[0].trim() ?? '';

export const keywordOf = (block: Block, name: PropertyName) =>
  textOf(block, name).toUpperCase();
