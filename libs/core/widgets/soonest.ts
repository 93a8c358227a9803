import { WIDGET_ROWS } from '../../common/models/widget';
import type { Day } from '../calendar/days';

/** The minutes of a day, and a place before them for all-day events. */
const PLACES_IN_A_DAY = 24 * 60 + 1;

/**
 * Keeps as many of the soonest items as the largest widget shows, without
 * sorting the rest. Of two that start together, the one offered first leads.
 */
export function createSoonest<Item>() {
  const kept: { item: Item; rank: number }[] = [];
  return {
    offer(item: Item, day: Day, minute = -1) {
      const rank = day * PLACES_IN_A_DAY + minute;
      let place = kept.length;
      while (place > 0 && rank < kept[place - 1].rank) {
        place -= 1;
      }
      if (place < WIDGET_ROWS.medium) {
        kept.splice(place, 0, { item, rank });
        kept.splice(WIDGET_ROWS.medium);
      }
    },
    items: () => kept.map(({ item }) => item),
  };
}
