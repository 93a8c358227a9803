import type { Alarm, SnoozeMinutes } from '../models/alarms';
import type { Unsubscribe } from './system';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

/** What can make Android ring late. Neither applies on iOS. */
export interface AlarmState {
  exactAlarms: boolean;
  batteryRestricted: boolean;
}

export type ReminderSetting = 'notifications' | 'exactAlarms' | 'battery';

/** The texts that the system shows around every reminder. */
export interface NotificationLabels {
  channel: string;
  snooze: Record<SnoozeMinutes, string>;
}

export type NotificationEvent =
  | { kind: 'delivered' | 'pressed'; alarm: Alarm }
  | { kind: 'snoozed'; alarm: Alarm; minutes: SnoozeMinutes };

export interface ReminderScheduler {
  /** Comes before anything is scheduled or shown. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /**
   * Replaces the alarm of the same id. Resolves to that id, or to null without
   * permission. Rejects when the time has passed.
   */
  schedule(
    eventId: string,
    reminderId: string,
    fireAt: number,
    message: string,
    details: Pick<Alarm, 'id' | 'title' | 'occurrence' | 'basis'>,
  ): Promise<string | null>;
  /** Leaves a notification that has already rung on the screen. */
  cancel(notificationId: string): Promise<void>;
  /** What has not rung yet. The system may have disarmed any of it. */
  pending(): Promise<Alarm[]>;

  /** Rings at once. */
  show(alarm: Alarm): Promise<void>;
  /** Rings at once, with no event behind it and no buttons. */
  showTest(title: string, message: string): Promise<void>;
  /** What has rung and is still on the screen. */
  shown(): Promise<Alarm[]>;
  dismiss(notificationId: string): Promise<void>;

  /** Android cannot tell a refusal from a question never put, so it is told. */
  permissionState(alreadyAsked?: boolean): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  alarmState(): Promise<AlarmState>;
  openSettings(setting: ReminderSetting): Promise<void>;

  /**
   * What happens while the app is in front, and every press, each once. That
   * includes the press which started the app, however late this is called.
   */
  onEvent(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** The rest. The system may stop the app once the handler resolves. */
  onBackgroundEvent(handler: (event: NotificationEvent) => Promise<void>): void;
}
