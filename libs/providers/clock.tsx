import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { MINUTE } from '../core/calendar/days';
import type { At } from '../core/calendar/zone';
import { useAppSelector } from '../redux/hooks';
import { requiredContext } from './requiredContext';
import { useServices } from './services';

const [ClockContext, useAt] = requiredContext<At>('useAt');

/** Whatever calls it renders again each minute, so call it low in the tree. */
export { useAt };

/** The app's one clock. It ticks on the minute, and on every resume. */
export function ClockProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const zone = useAppSelector(state => state.device.zone);
  const hijriShift = useAppSelector(state => state.settings.hijriShift);
  const [now, setNow] = useState(() => system.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      const time = system.now();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (time % MINUTE));
    }
    tick();
    const unsubscribe = system.onResume(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [system]);

  const at = useMemo(
    () => ({ now, zone, hijriShift }),
    [now, zone, hijriShift],
  );
  return <ClockContext value={at}>{children}</ClockContext>;
}
