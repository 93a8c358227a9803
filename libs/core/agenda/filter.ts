import type { CountdownEvent } from '../../common/models/event';
import type { Agenda, AgendaItem } from './agenda';

export const PERIODS = ['all', 'upcoming', 'past'] as const;

export interface Filter {
  /** None means every event. */
  categoryIds: string[];
  period: (typeof PERIODS)[number];
}

export const NO_FILTER: Filter = { categoryIds: [], period: 'all' };

export const isFiltering = ({ categoryIds, period }: Filter) =>
  categoryIds.length > 0 || period !== 'all';

export type EventTest = (event: CountdownEvent) => boolean;

/** The part of an agenda that Home shows. */
export type Shown = Pick<Agenda, 'upcoming' | 'past' | 'ordered'>;

export const countShown = ({ upcoming, past }: Shown) =>
  upcoming.length + past.length;

export function narrow(
  agenda: Shown,
  filter: Filter,
  matches: EventTest | null,
): Shown {
  if (!matches && !isFiltering(filter)) {
    return agenda;
  }
  const categories = new Set<string | null>(filter.categoryIds);
  const passes = ({ event, past }: AgendaItem) =>
    filter.period !== (past ? 'upcoming' : 'past') &&
    (categories.size === 0 || categories.has(event.categoryId)) &&
    (!matches || matches(event));
  return {
    upcoming: agenda.upcoming.filter(passes),
    past: agenda.past.filter(passes),
    ordered: agenda.ordered.filter(passes),
  };
}
