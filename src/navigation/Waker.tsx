import { useEffect } from 'react';
import { todayOf } from '../../libs/core/calendar/zone';
import { useAt } from '../../libs/providers/clock';
import { useServices } from '../../libs/providers/services';
import { useAppDispatch } from '../../libs/redux/hooks';
import { wake } from '../../libs/redux/thunks/lifecycle';

/** Has the phone read again on opening, on each resume, and when the day or the zone changes. */
export function Waker() {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const today = todayOf(useAt());
  // Read each minute, because the zone can change while the app is in front.
  const { zone } = system.region();

  useEffect(() => {
    const run = () => dispatch(wake({ inFront: true }));
    run();
    return system.onResume(run);
  }, [dispatch, system, today, zone]);

  return null;
}
