import type { SortOrder } from '../../common/models/settings';
import type { AgendaItem } from './agenda';
import { byId } from './soonestFirst';
import type { Compare } from './sortedList';

const createdAt = new WeakMap<AgendaItem, number>();

function creationOf(item: AgendaItem) {
  let instant = createdAt.get(item);
  if (instant === undefined) {
    instant = Date.parse(item.event.createdAt);
    createdAt.set(item, instant);
  }
  return instant;
}

/** Null for soonest first, which an agenda always has. */
export function orderFor(
  sortOrder: SortOrder,
  language: string,
): Compare<AgendaItem> | null {
  switch (sortOrder) {
    case 'soonest':
      return null;
    case 'newest':
      return (a, b) => creationOf(b) - creationOf(a) || byId(a, b);
    case 'title': {
      const collator = new Intl.Collator(language, { numeric: true });
      return (a, b) =>
        collator.compare(a.event.title, b.event.title) || byId(a, b);
    }
  }
}
