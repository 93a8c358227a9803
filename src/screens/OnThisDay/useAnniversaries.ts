import { useMemo } from 'react';
import type { AgendaItem } from '../../../libs/core/agenda/agenda';
import { anniversariesOn } from '../../../libs/core/agenda/onThisDay';
import { todayOf } from '../../../libs/core/calendar/zone';
import { useAt } from '../../../libs/providers/clock';

export function useAnniversaries(past: AgendaItem[]) {
  const at = useAt();
  const today = todayOf(at);
  return useMemo(
    () => anniversariesOn(today, past, at.hijriShift),
    [today, past, at.hijriShift],
  );
}
