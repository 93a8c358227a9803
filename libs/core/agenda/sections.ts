import type { AgendaItem } from './agenda';
import type { Shown } from './filter';

export interface Section {
  key: 'pinned' | 'upcoming' | 'past' | 'all';
  items: AgendaItem[];
}

/** Home's order: pinned events first, then the rest as they are sorted. */
export function sectionsOf({ upcoming, past, ordered }: Shown): Section[] {
  const pinned: AgendaItem[] = [];
  const unpinned = (key: Section['key'], all: AgendaItem[]): Section => {
    const items: AgendaItem[] = [];
    all.forEach(item => (item.event.pinned ? pinned : items).push(item));
    return { key, items };
  };
  const sections: Section[] = [
    { key: 'pinned', items: pinned },
    ...(ordered.length > 0
      ? [unpinned('all', ordered)]
      : [unpinned('upcoming', upcoming), unpinned('past', past)]),
  ];
  return sections.filter(({ items }) => items.length > 0);
}
