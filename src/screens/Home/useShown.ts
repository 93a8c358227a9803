import { useEffect, useMemo, useState } from 'react';
import {
  countShown,
  type Filter,
  narrow,
} from '../../../libs/core/agenda/filter';
import { todayOf } from '../../../libs/core/calendar/zone';
import { exactMatcher } from '../../../libs/core/search/exact';
import { nearMatcher } from '../../../libs/core/search/near';
import { useAt } from '../../../libs/providers/clock';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectAgenda } from '../../../libs/redux/selectors/agenda';

const TYPING_PAUSE_MS = 250;

/** The events that a search and a filter leave. Near spellings are tried once typing pauses. */
export function useShown(query: string, filter: Filter) {
  const at = useAt();
  const agenda = useAppSelector(state => selectAgenda(state, at));
  const exact = useMemo(
    () => narrow(agenda, filter, exactMatcher(query)),
    [agenda, filter, query],
  );

  const missed = query !== '' && countShown(exact) === 0;
  const [pausedOn, setPausedOn] = useState('');
  useEffect(() => {
    if (missed) {
      const timer = setTimeout(() => setPausedOn(query), TYPING_PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [missed, query]);

  const near = missed && pausedOn === query;
  const shown = useMemo(
    () =>
      near ? narrow(agenda, filter, nearMatcher(query, agenda.events)) : exact,
    [near, agenda, filter, query, exact],
  );
  return { shown, near, today: todayOf(at) };
}
