import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { type Alarm, SNOOZE_MINUTES } from '../common/models/alarms';
import type {
  NotificationEvent,
  NotificationLabels,
  NotificationPermission,
  ReminderScheduler,
} from '../common/services/reminders';
import { createNotificationInbox } from './notificationInbox';

/** Names the Android channel and the iOS category. */
const REMINDERS = 'reminders';

const snoozeAction = (minutes: number) => `snooze-${minutes}`;

/** Android reads titles and bodies as HTML, which also folds white space. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text
        .replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)
        .replace(/ (?= )/g, '&nbsp;')
        .replace(/\r?\n/g, '<br>')
    : text;

const plainNotification = (id: string, title: string, message: string) =>
  ({
    id,
    title: asText(title),
    body: asText(message),
    android: {
      channelId: REMINDERS,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: asText(message) },
      showTimestamp: true,
      // Before Android 8 there are no channels to take these from.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  }) satisfies Notification;

function alarmIn(notification: Notification | undefined): Alarm | undefined {
  const alarm = notification?.data?.alarm;
  return typeof alarm === 'string' ? JSON.parse(alarm) : undefined;
}

const alarmsIn = (items: { notification?: Notification }[]) =>
  items.flatMap(({ notification }) => alarmIn(notification) ?? []);

function eventOf({ type, detail }: Event): NotificationEvent | undefined {
  const alarm = alarmIn(detail.notification);
  if (alarm && type === EventType.DELIVERED) {
    return { kind: 'delivered', alarm };
  }
  if (alarm && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) {
    const minutes = SNOOZE_MINUTES.find(
      choice => snoozeAction(choice) === detail.pressAction?.id,
    );
    return minutes
      ? { kind: 'snoozed', alarm, minutes }
      : { kind: 'pressed', alarm };
  }
  return undefined;
}

async function permissionState(
  alreadyAsked = false,
): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return Platform.OS === 'android' && !alreadyAsked ? 'unasked' : 'denied';
  }
  return (await notifee.isChannelBlocked(REMINDERS)) ? 'denied' : 'granted';
}

async function allowsExactAlarms() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Make it as the app starts: a press can arrive before anything is mounted. */
export function createReminders(): ReminderScheduler {
  const inbox = createNotificationInbox();
  let buttons: { id: string; title: string }[] = [];

  notifee.onForegroundEvent(event => inbox.postInFront(eventOf(event)));
  notifee.onBackgroundEvent(event => inbox.postInBackground(eventOf(event)));

  function notificationOf(alarm: Alarm): Notification {
    const plain = plainNotification(alarm.id, alarm.title, alarm.message);
    const actions = buttons.map(({ id, title }) => ({
      title: asText(title),
      pressAction: { id },
    }));
    return {
      ...plain,
      data: { alarm: JSON.stringify(alarm) },
      android: { ...plain.android, actions },
      ios: { ...plain.ios, categoryId: REMINDERS },
    };
  }

  return {
    async setLabels({ channel, snooze }: NotificationLabels) {
      buttons = SNOOZE_MINUTES.map(minutes => ({
        id: snoozeAction(minutes),
        title: snooze[minutes],
      }));
      // Creating it again renames it. Its sound and importance stay as first set.
      await notifee.createChannel({
        id: REMINDERS,
        name: channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // iOS starts no JavaScript for a button unless it opens the app.
      const actions = buttons.map(button => ({ ...button, foreground: true }));
      await notifee.setNotificationCategories([{ id: REMINDERS, actions }]);
    },

    async schedule(eventId, reminderId, fireAt, message, details) {
      if ((await permissionState()) !== 'granted') {
        return null;
      }
      // Without the permission, an exact alarm is listed but never armed.
      const type = (await allowsExactAlarms())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      return notifee.createTriggerNotification(
        notificationOf({ ...details, eventId, reminderId, fireAt, message }),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          alarmManager: { type },
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotifications([id]),
    pending: async () => alarmsIn(await notifee.getTriggerNotifications()),

    async show(alarm) {
      await notifee.displayNotification(notificationOf(alarm));
    },
    async showTest(title, message) {
      await notifee.displayNotification(
        plainNotification('test', title, message),
      );
    },
    shown: async () => alarmsIn(await notifee.getDisplayedNotifications()),
    dismiss: id => notifee.cancelDisplayedNotification(id),

    permissionState,
    async requestPermission() {
      await notifee.requestPermission();
    },
    alarmState: async () => ({
      exactAlarms: await allowsExactAlarms(),
      batteryRestricted: await notifee.isBatteryOptimizationEnabled(),
    }),
    openSettings(setting) {
      if (setting === 'exactAlarms') {
        return notifee.openAlarmPermissionSettings();
      }
      if (setting === 'battery') {
        return notifee.openBatteryOptimizationSettings();
      }
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },

    onEvent(listener) {
      notifee.getInitialNotification().then(detail => {
        if (detail) {
          inbox.postInFront(eventOf({ type: EventType.PRESS, detail }));
        }
      });
      return inbox.listen(listener);
    },
    onBackgroundEvent: inbox.setBackgroundHandler,
  };
}
