import type { Alarm, SnoozeMinutes } from '../../common/models/alarms';
import type { NotificationEvent } from '../../common/services/reminders';
import type { Unsubscribe } from '../../common/services/system';
import { MINUTE } from '../../core/calendar/days';
import { snoozeId } from '../../core/reminders/ids';
import { selectLocale } from '../selectors/context';
import { notificationsRequested, snoozeAdded } from '../slices/alarms';
import { permissionsRead } from '../slices/permissions';
import type { AppThunk } from '../types';
import { finishWork, wake, whenLoaded } from './lifecycle';

/** Resolves to whether notifications are allowed. */
export const readNotificationPermissions =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services: { reminders } }) => {
    const [notifications, alarmState] = await Promise.all([
      reminders.permissionState(getState().alarms.permissionAsked),
      reminders.alarmState(),
    ]);
    dispatch(permissionsRead({ notifications, ...alarmState }));
    return notifications === 'granted';
  };

/** Asks the user, and resolves to whether they agreed. Never rejects. */
export const requestNotifications =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { services }) => {
    try {
      await services.reminders.requestPermission();
      dispatch(notificationsRequested());
      return await dispatch(readNotificationPermissions());
    } catch {
      return false;
    } finally {
      dispatch(wake({ inFront: true }));
    }
  };

export const sendTestNotification =
  (): AppThunk<Promise<void>> =>
  (_, getState, { services: { reminders } }) => {
    const { t } = selectLocale(getState());
    return reminders.showTest(
      t('common.appName'),
      t('reminderCheck.testMessage'),
    );
  };

const snooze =
  (alarm: Alarm, minutes: SnoozeMinutes): AppThunk<Promise<void>> =>
  async (dispatch, _, { services: { system, reminders }, flush }) => {
    const { eventId, reminderId, occurrence, message, title, basis } = alarm;
    const fireAt = system.now() + minutes * MINUTE;
    if (await dispatch(whenLoaded())) {
      dispatch(snoozeAdded({ eventId, reminderId, occurrence, fireAt }));
      await flush();
    } else {
      // Nothing can be stored or planned, but the notification says enough.
      const details = { id: snoozeId(alarm), title, occurrence, basis };
      await reminders.schedule(eventId, reminderId, fireAt, message, details);
    }
  };

/**
 * Replans after a delivery or a snooze. It also serves as the headless task,
 * so it resolves only when all is stored and armed.
 */
export const handleNotification =
  (event: NotificationEvent): AppThunk<Promise<void>> =>
  async dispatch => {
    if (event.kind === 'snoozed') {
      await dispatch(snooze(event.alarm, event.minutes));
    }
    if (await dispatch(whenLoaded())) {
      dispatch(wake({ inFront: false }));
      await dispatch(finishWork());
    }
  };

/** Follows notifications while the app is up. The event may have been deleted. */
export const watchNotifications =
  (onOpenEvent: (eventId: string) => void): AppThunk<Unsubscribe> =>
  (dispatch, _, { services }) =>
    services.reminders.onEvent(event => {
      if (event.kind === 'pressed') {
        onOpenEvent(event.alarm.eventId);
      } else {
        dispatch(handleNotification(event));
      }
    });
