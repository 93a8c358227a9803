import Fuse from 'fuse.js';
import { queryWords, type Searchable, searchText } from './exact';

/** In a shorter word, one slip is as likely another word. */
const SHORTEST_GUESS = 4;

/** About one slip in every four letters, counted from the start of a word. */
const NEARNESS = { threshold: 0.3, distance: 5, shouldSort: false };

const WORD = /[^\s!-/:-@،؛؟“”«»、。]{3,}/g;

const vocabularies = new WeakMap<Searchable[], Fuse<string>>();

/** Fuse compares distinct words only: there are far fewer of them than of text. */
function vocabularyOf(events: Searchable[]) {
  let vocabulary = vocabularies.get(events);
  if (!vocabulary) {
    const words = new Set<string>();
    for (const event of events) {
      searchText(event)
        .match(WORD)
        ?.forEach(word => words.add(word));
    }
    vocabulary = new Fuse([...words], NEARNESS);
    vocabularies.set(events, vocabulary);
  }
  return vocabulary;
}

/** Like `exactMatcher`, but each word may also be one that is spelled nearly so. */
export function nearMatcher(query: string, events: Searchable[]) {
  const spellings = queryWords(query).map(word =>
    word.length < SHORTEST_GUESS || /\d/.test(word)
      ? [word]
      : [
          word,
          ...vocabularyOf(events)
            .search(word)
            .map(({ item }) => item),
        ],
  );
  return (event: Searchable) => {
    const text = searchText(event);
    return spellings.every(words => words.some(word => text.includes(word)));
  };
}
