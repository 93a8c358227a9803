import type { TFunction } from 'i18next';
import type { ReminderTiming } from '../common/models/event';
import type { Countdown, Duration } from '../core/calendar/countdown';

export const DURATION_UNITS = ['days', 'hours', 'minutes'] as const;

function unitsOf(duration: Duration) {
  const units = DURATION_UNITS.filter(unit => duration[unit] > 0);
  return units.length > 0 ? units : (['minutes'] as const);
}

export const durationFormats = (t: TFunction) => ({
  /** "12d 4h 9m", "3d ago" or "Today". */
  countdown(countdown: Countdown) {
    if (countdown.kind === 'today') {
      return t('common.today');
    }
    if (countdown.kind === 'left') {
      const { days, hours, minutes } = countdown;
      return t('time.left', { days, hours, minutes });
    }
    const [unit] = unitsOf(countdown);
    return t(`time.ago.${unit}`, { count: countdown[unit] });
  },

  /** "in 3 days, 2 hours", for screen readers. */
  spokenCountdown(countdown: Countdown) {
    if (countdown.kind === 'today') {
      return t('common.today');
    }
    const duration = unitsOf(countdown)
      .map(unit => t(`time.${unit}`, { count: countdown[unit] }))
      .join(t('common.separator'));
    return t(`time.spoken.${countdown.kind}`, { duration });
  },

  /** "1 day before". */
  offset({ offsetValue, offsetUnit }: ReminderTiming, allDay: boolean) {
    if (offsetValue === 0) {
      return t(allDay ? 'time.onTheDay' : 'time.atTheTime');
    }
    return t(`time.before.${offsetUnit}`, { count: offsetValue });
  },
});
