import { BUILT_IN_CATEGORIES } from '../../common/models/category';
import { startAtText } from '../calendar/wallText';
import { latinDigits } from '../text/digits';
import type { Block } from './blocks';
import type { Reading, Refusal } from './entry';
import { propertiesOf, type Property, propertyOf, textOf } from './property';
import { ANCHOR_YEAR, OMITTED_YEAR, parseStart } from './stamp';

/** A time may follow the date. It is ignored: a birthday is the same in every zone. */
const BIRTHDAY = /^(\d{4}|-)(-?\d\d-?\d\d)(?:[T ].*)?$/i;

function structuredName(block: Block) {
  const [family, given, middle, prefix, suffix] =
    propertyOf(block, 'N')?.values ?? [];
  return [prefix, given, middle, family, suffix]
    .filter(Boolean)
    .join(' ')
    .trim();
}

export const contactName = (block: Block) =>
  textOf(block, 'FN') ||
  structuredName(block) ||
  textOf(block, 'NICKNAME') ||
  textOf(block, 'ORG');

function readDate({ params, values }: Property): Reading | Refusal {
  const written = values[0].trim();
  // A phone may write it in the digits of its language.
  const match = BIRTHDAY.exec(latinDigits(written));
  if (
    !match ||
    (params.calscale ?? 'gregorian').toLowerCase() !== 'gregorian'
  ) {
    return { reason: 'unreadableDate', date: written };
  }
  const [, year, monthAndDay] = match;
  const yearUnknown = [
    '-',
    '0000',
    OMITTED_YEAR,
    params['x-apple-omit-year'],
  ].includes(year);
  const start = parseStart((yearUnknown ? ANCHOR_YEAR : year) + monthAndDay);
  if ('reason' in start) {
    return yearUnknown ? { ...start, date: written } : start;
  }
  return {
    schedule: {
      startAt: startAtText(start.day, 0),
      allDay: true,
      calendar: 'gregorian',
      hijriDate: null,
      repeat: 'yearly',
      ...(yearUnknown && { yearUnknown }),
    },
    place: '',
    notes: '',
    categoryNames: [BUILT_IN_CATEGORIES.birthdays.name],
    alarms: [],
    changes: [],
  };
}

/** Reads a vCard's birthday, which it may give in several forms. */
export function readBirthday(block: Block): Reading | Refusal {
  const readings = [
    ...propertiesOf(block, 'BDAY'),
    ...propertiesOf(block, 'X-ALTBDAY'),
  ]
    .filter(({ values }) => values[0].trim())
    .map(readDate);
  return (
    readings.find(reading => 'schedule' in reading) ??
    readings[0] ?? { reason: 'noBirthday' }
  );
}
