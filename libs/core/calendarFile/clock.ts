import { DAY, type Day } from '../calendar/days';
import {
  type At,
  resolveWall,
  todayOf,
  toWallTime,
  type WallTime,
} from '../calendar/zone';
import type { Block } from './blocks';
import type { Zone } from './definedZone';
import { once } from './once';
import { type Stamp, wallOf } from './stamp';
import { zonesOf } from './zones';

/** Relates an event's days, which are those of its own zone, to the user's time. */
export interface Clock {
  start: Stamp;
  today: Day;
  zoneUnknown: boolean;
  /** In milliseconds: real ones, or for an all-day event those of the wall clock. */
  sinceStart(stamp: Stamp): number;
  /** The start on one of the event's days, as the user's clock reads it. */
  shownOn(day: Day): WallTime;
  /** The day of the last start at or before a stamp, which may be in another zone. */
  dayOf(stamp: Stamp): Day;
  /** Whether the two zones change their clocks on different days in the coming year. */
  diverges(): boolean;
}

export type MakeClock = (block: Block, start: Stamp) => Clock;

export function clocksOf(blocks: Block[], at: At): MakeClock {
  const findZone = zonesOf(blocks);
  const today = todayOf(at);
  const local: Zone = wall => resolveWall(wall, at.zone);
  const diverges = once((zone: Zone) => {
    const noons = Array.from(
      { length: 53 },
      (_, week) => (today + week * 7 + 0.5) * DAY,
    );
    return new Set(noons.map(noon => zone(noon) - local(noon))).size > 1;
  });

  return (block, start) => {
    const zoneOf = ({ zone, dateOnly }: Stamp) =>
      zone && !dateOnly ? findZone(block.calendar, zone) : undefined;
    const named = zoneOf(start);
    const own = named ?? local;
    const instantOf = (stamp: Stamp) => (zoneOf(stamp) ?? own)(wallOf(stamp));
    const startOn = (day: Day) => own(wallOf({ day, minute: start.minute }));

    return {
      start,
      today,
      zoneUnknown: named === null,
      sinceStart: stamp =>
        start.dateOnly
          ? wallOf(toWallTime(instantOf(stamp), at.zone)) - wallOf(start)
          : instantOf(stamp) - startOn(start.day),
      shownOn: day =>
        named
          ? toWallTime(startOn(day), at.zone)
          : { day, minute: start.minute },
      dayOf(stamp) {
        if (stamp.dateOnly || start.dateOnly) {
          return stamp.day;
        }
        const instant = instantOf(stamp);
        const day =
          stamp.day + Math.round((instant - startOn(stamp.day)) / DAY);
        return startOn(day) > instant ? day - 1 : day;
      },
      diverges: () => diverges(own),
    };
  };
}
