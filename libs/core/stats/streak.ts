import type { Streak } from '../../common/models/progress';
import { dateText } from '../calendar/wallText';
import { type At, todayOf } from '../calendar/zone';

/** The streak once the app has been opened at `at`. */
export function extendStreak(streak: Streak | null, at: At): Streak {
  const today = todayOf(at);
  const lastDate = dateText(today);
  switch (streak?.lastDate) {
    // Flying west can make the last day counted tomorrow.
    case dateText(today + 1):
    case lastDate:
      return streak;
    case dateText(today - 1):
      return { lastDate, days: streak.days + 1 };
    default:
      return { lastDate, days: 1 };
  }
}
