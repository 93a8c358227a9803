import { useCallback } from 'react';
import { startAtText } from '../../libs/core/calendar/wallText';
import { toWallTime } from '../../libs/core/calendar/zone';
import type { SystemStandIn } from '../standIns/system';
import { useObserved } from './controls';

/** What the stand-in phone's clock reads, as `YYYY-MM-DDTHH:mm`. */
export function useWallClock(system: SystemStandIn) {
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, 1000);
      const unsubscribe = system.overrides.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [system],
  );
  return useObserved({
    subscribe,
    get() {
      const { day, minute } = toWallTime(system.now(), system.region().zone);
      return startAtText(day, minute);
    },
  });
}
