import type { NotificationLabels } from '../common/services/reminders';
import type { Notice, Wording } from '../core/reminders/alarm';
import type { Locale } from './locale';

function noticeText({ t, when }: Locale, notice: Notice) {
  if ('start' in notice) {
    return when(notice.start, false, notice.today);
  }
  const { unit, count } = notice;
  if (count < 0) {
    return t(`time.ago.${unit}`, { count: -count });
  }
  if (count === 0) {
    return t(unit === 'days' ? 'common.today' : 'notifications.now');
  }
  return unit === 'days' && count === 1
    ? t('common.tomorrow')
    : t(`notifications.in.${unit}`, { count });
}

export const notificationWording = (locale: Locale): Wording => ({
  notice: notice => noticeText(locale, notice),
  openApp: locale.t('notifications.openApp'),
});

export const notificationLabels = ({ t }: Locale): NotificationLabels => ({
  channel: t('event.reminders'),
  snooze: {
    10: t('notifications.snoozeTenMinutes', { minutes: 10 }),
    60: t('notifications.snoozeHour'),
  },
});
