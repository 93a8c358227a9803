import type { EventRecord } from '../../common/models/event';
import { fold } from './fold';

export type Searchable = Pick<EventRecord, 'title' | 'place' | 'notes'>;

const folded = new WeakMap<Searchable, string>();

/** An event's title, place and notes, folded once for as long as it is unchanged. */
export function searchText(event: Searchable) {
  let text = folded.get(event);
  if (text === undefined) {
    text = fold(`${event.title}\n${event.place ?? ''}\n${event.notes}`);
    folded.set(event, text);
  }
  return text;
}

export const queryWords = (query: string) => fold(query).match(/\S+/g) ?? [];

/** Tests for every word of the query, anywhere and in any order. Null for a blank query. */
export function exactMatcher(query: string) {
  const words = queryWords(query);
  if (words.length === 0) {
    return null;
  }
  return (event: Searchable) => {
    const text = searchText(event);
    return words.every(word => text.includes(word));
  };
}
