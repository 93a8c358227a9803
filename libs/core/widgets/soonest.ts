import { WIDGET_ROWS } from '../../common/models/widget';
import { soonestFirst, type Start } from '../agenda/soonestFirst';

/** Keeps, in Home's order, as many of the soonest as the largest widget shows. */
export function keepIfSoonest<Item extends Start>(kept: Item[], item: Item) {
  let place = kept.length;
  while (place > 0 && soonestFirst(item, kept[place - 1]) < 0) {
    place -= 1;
  }
  if (place < WIDGET_ROWS.medium) {
    kept.splice(place, 0, item);
    kept.splice(WIDGET_ROWS.medium);
  }
}
