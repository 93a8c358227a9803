import { dueUnlocks } from '../../core/stats/achievements';
import { achievementsUnlocked } from '../slices/progress';
import type { Extra, Listener } from '../types';

/** The stores whose loaded data has been evaluated. */
const evaluated = new WeakSet<Extra>();

export const achievementsListener: Listener = {
  inputs: ({ events, progress }) => [
    events,
    progress.streak,
    progress.lastBackupAt,
  ],
  run(dispatch, getState, extra) {
    const justLoaded = !evaluated.has(extra);
    evaluated.add(extra);

    const { events, progress } = getState();
    const unlocks = dueUnlocks(events, progress, extra.services.system.now());
    if (unlocks.length > 0) {
      // What a load brings is old news, but a streak is earned by starting.
      const announce = unlocks
        .map(({ key }) => key)
        .filter(key => !justLoaded || key === 'weekStreak');
      dispatch(achievementsUnlocked({ unlocks, announce }));
    }
  },
};
