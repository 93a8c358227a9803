import { offsetsOf } from '../calendar/offsets';
import { resolveWall } from '../calendar/zone';
import type { Block } from './blocks';
import { definedZone, parseOffset, type Zone } from './definedZone';
import { once } from './once';
import { textOf } from './property';
// From Unicode CLDR; see windowsZones.LICENSE.txt.
import windowsZones from './windowsZones.json';

const WINDOWS_ZONES = new Map(Object.entries(windowsZones));
const FIXED = /^(?:Etc\/)?(?:UTC|GMT|Z)$|^(?:UTC|GMT)([+-].+)$/i;
/** `Intl` takes BST for Bangladesh, and EST for a zone without summer time. */
const ABBREVIATION = /^(?![CEW]ET)[A-Z]{3}$/i;

function ianaZone(name: string): Zone | null {
  try {
    offsetsOf(name);
    return wall => resolveWall(wall, name);
  } catch {
    return null;
  }
}

function knownZone(name: string): Zone | null {
  const fixed = FIXED.exec(name);
  if (fixed) {
    const offset = parseOffset(fixed[1] ?? '+0');
    return offset === null ? null : wall => wall - offset;
  }
  if (name.startsWith('/')) {
    // Such as /mozilla.org/20050126_1/Europe/Berlin.
    const parts = name.split('/');
    return (
      ianaZone(parts.slice(-3).join('/')) ?? ianaZone(parts.slice(-2).join('/'))
    );
  }
  return ABBREVIATION.test(name)
    ? null
    : ianaZone(WINDOWS_ZONES.get(name.toLowerCase()) ?? name);
}

/**
 * Finds a zone by its name in one of the file's calendars, or gives null. A
 * known name wins over the file's definition, which often holds only the rules
 * of the year that it was written in.
 */
export function zonesOf(blocks: Block[]) {
  const definitions = new Map(
    blocks
      .filter(block => block.kind === 'VTIMEZONE')
      .map(block => [`${block.calendar} ${textOf(block, 'TZID')}`, block]),
  );
  const known = once(knownZone);
  const defined = once((block?: Block) => (block ? definedZone(block) : null));
  return (calendar: number, name: string) =>
    known(name.trim()) ??
    defined(definitions.get(`${calendar} ${name.trim()}`));
}
