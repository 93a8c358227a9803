import { DAY } from './days';

/** No zone changes its offset twice in six days; Gaza comes nearest, at seven. */
const SPAN = 6 * DAY;
const SECOND = 1000;

/** A zone's offset through one span: `before` until `changeAt`, then `after`. */
interface Span {
  before: number;
  changeAt: number;
  after: number;
}

function offsetReader(zone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return (instant: number) => {
    const [m, d, y, hour, minute, second] = format
      .format(instant)
      .split(/\D+/)
      .map(Number);
    // Some engines write midnight as 24.
    return Date.UTC(y, m - 1, d, hour % 24, minute, second) - instant;
  };
}

function cachedOffsets(zone: string) {
  const read = offsetReader(zone);
  const spans: Record<number, Span | undefined> = {};

  function measure(index: number): Span {
    let from = index * SPAN;
    let changeAt = from + SPAN;
    const before = spans[index - 1]?.after ?? read(from);
    const after = spans[index + 1]?.before ?? read(changeAt);
    while (before !== after && changeAt - from > SECOND) {
      const middle = Math.floor((from + changeAt) / 2 / SECOND) * SECOND;
      if (read(middle) === before) {
        from = middle;
      } else {
        changeAt = middle;
      }
    }
    return { before, changeAt, after };
  }

  return (instant: number) => {
    const index = Math.floor(instant / SPAN);
    const span = (spans[index] ??= measure(index));
    return instant < span.changeAt ? span.before : span.after;
  };
}

const zones: Record<string, (instant: number) => number> = Object.create(null);

/**
 * The zone's offset from UTC at an instant, in milliseconds. It never reads
 * local `Date` fields, which Hermes keeps in the zone that it started in.
 * Throws a RangeError for a name that `Intl` does not know.
 */
export const offsetsOf = (zone: string) =>
  (zones[zone] ??= cachedOffsets(zone));
