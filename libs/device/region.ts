import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Region } from '../common/services/system';
import { offsetsOf } from '../core/calendar/offsets';

/** A phone and its `Intl` can each know a renamed zone by one name only. */
const RENAMED_ZONES = [
  ['America/Godthab', 'America/Nuuk'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Europe/Kiev', 'Europe/Kyiv'],
];

function isKnown(zone: string) {
  try {
    offsetsOf(zone);
    return true;
  } catch {
    return false;
  }
}

function nearestKnown(zone: string) {
  // The last resort: an offset that may be stale is still nearer than UTC.
  // eslint-disable-next-line no-restricted-properties, no-restricted-syntax
  const hoursBehind = Math.round(new Date().getTimezoneOffset() / 60);
  const candidates = [
    ...(RENAMED_ZONES.find(names => names.includes(zone)) ?? []),
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
    `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`,
  ];
  return candidates.find(isKnown) ?? 'UTC';
}

export function readRegion(): Region {
  const zone = getTimeZone();
  return {
    zone: isKnown(zone) ? zone : nearestKnown(zone),
    uses24Hour: uses24HourClock(),
    languageTags: getLocales().map(({ languageTag }) => languageTag),
  };
}
