import { LIMITS } from '../../libs/common/limits';
import type { Alarm, SnoozeMinutes } from '../../libs/common/models/alarms';
import type {
  AlarmState,
  NotificationEvent,
  NotificationLabels,
  NotificationPermission,
  ReminderScheduler,
  ReminderSetting,
} from '../../libs/common/services/reminders';
import { MINUTE } from '../../libs/core/calendar/days';
import { createRemembered, type Memory } from './observable';

export interface Rung {
  id: string;
  title: string;
  message: string;
  rungAt: number;
  /** Null for a test notification. */
  alarm: Alarm | null;
}

interface Controls extends AlarmState {
  permission: NotificationPermission;
  /** What the user says when the app asks. */
  answer: 'granted' | 'denied';
  lateMinutes: number;
}

interface Phone extends Controls {
  labels: NotificationLabels | null;
  pending: Alarm[];
  /** What is on the screen, oldest first. */
  tray: Rung[];
  openedSetting: ReminderSetting | null;
}

interface Clock {
  now(): number;
  onClockMoved(listener: () => void): unknown;
}

/** A phone's notification system, which rings when its clock passes an alarm. */
export function createRemindersStandIn(clock: Clock, memory?: Memory) {
  const state = createRemembered<Phone>(memory, 'dev.reminders', {
    permission: 'unasked',
    answer: 'granted',
    exactAlarms: true,
    batteryRestricted: false,
    lateMinutes: 0,
    labels: null,
    pending: [],
    tray: [],
    openedSetting: null,
  });
  const rung: Rung[] = [];
  const unheardPresses: NotificationEvent[] = [];
  let inFront: ((event: NotificationEvent) => void) | undefined;
  let inBackground: ((event: NotificationEvent) => Promise<void>) | undefined;

  const change = (changes: Partial<Phone>) =>
    state.set({ ...state.get(), ...changes });
  const pendingWithout = (id: string) =>
    state.get().pending.filter(alarm => alarm.id !== id);
  const trayWithout = (id: string) =>
    state.get().tray.filter(item => item.id !== id);

  async function report(event: NotificationEvent) {
    if (inFront) {
      inFront(event);
    } else if (event.kind === 'pressed') {
      unheardPresses.push(event);
    } else {
      await inBackground?.(event);
    }
  }

  function ring(
    { id, title, message }: Pick<Rung, 'id' | 'title' | 'message'>,
    alarm: Alarm | null,
    rungAt = clock.now(),
  ) {
    if (state.get().permission === 'granted') {
      const item = { id, title, message, alarm, rungAt };
      rung.push(item);
      change({ tray: [...trayWithout(id), item].slice(-LIMITS.notifications) });
      if (alarm) {
        report({ kind: 'delivered', alarm });
      }
    }
  }

  function deliver(id: string, rungAt?: number) {
    const alarm = state.get().pending.find(item => item.id === id);
    if (alarm) {
      change({ pending: pendingWithout(id) });
      ring(alarm, alarm, rungAt);
    }
  }

  function deliverDue() {
    const { pending, lateMinutes } = state.get();
    for (const { id, fireAt } of pending) {
      const dueAt = fireAt + lateMinutes * MINUTE;
      if (dueAt <= clock.now()) {
        deliver(id, dueAt);
      }
    }
  }

  function stillPending() {
    deliverDue();
    return state.get().pending;
  }

  function takeFromTray(id: string) {
    const item = state.get().tray.find(shown => shown.id === id);
    change({ tray: trayWithout(id) });
    return item?.alarm;
  }

  const service: ReminderScheduler = {
    setLabels: async labels => change({ labels }),
    async schedule(eventId, reminderId, fireAt, message, details) {
      if (state.get().permission !== 'granted') {
        return null;
      }
      const others = pendingWithout(details.id);
      if (fireAt <= clock.now()) {
        throw new Error('An alarm must be in the future.');
      }
      if (others.length >= LIMITS.notifications) {
        throw new Error('Too many alarms are pending.');
      }
      const alarm = { ...details, eventId, reminderId, fireAt, message };
      change({
        pending: [...others, alarm].sort((a, b) => a.fireAt - b.fireAt),
      });
      return alarm.id;
    },
    cancel: async id => change({ pending: pendingWithout(id) }),
    pending: async () => stillPending(),
    show: async alarm => ring(alarm, alarm),
    showTest: async (title, message) =>
      ring({ id: 'test', title, message }, null),
    shown: async () => state.get().tray.flatMap(({ alarm }) => alarm ?? []),
    dismiss: async id => change({ tray: trayWithout(id) }),
    permissionState: async () => state.get().permission,
    async requestPermission() {
      const { permission, answer } = state.get();
      change({ permission: permission === 'unasked' ? answer : permission });
    },
    async alarmState() {
      const { exactAlarms, batteryRestricted } = state.get();
      return { exactAlarms, batteryRestricted };
    },
    openSettings: async openedSetting => change({ openedSetting }),
    onEvent(listener) {
      inFront = listener;
      unheardPresses.splice(0).forEach(event => listener(event));
      return () => {
        inFront = undefined;
      };
    },
    onBackgroundEvent(handler) {
      inBackground = handler;
    },
  };

  clock.onClockMoved(deliverDue);

  return {
    ...service,
    state,
    /** Everything that has rung since this stand-in was made. */
    rung,
    set: (controls: Partial<Controls>) =>
      change({ ...controls, openedSetting: null }),
    scheduled: () =>
      stillPending().map(({ eventId, reminderId, fireAt, message }) => ({
        eventId,
        reminderId,
        fireAt,
        message,
      })),
    deliverDue,
    /** Rings one pending alarm now, however late the others are. */
    deliver,
    async press(id: string) {
      const alarm = takeFromTray(id);
      await (alarm && report({ kind: 'pressed', alarm }));
    },
    async snooze(id: string, minutes: SnoozeMinutes) {
      const alarm = takeFromTray(id);
      await (alarm && report({ kind: 'snoozed', alarm, minutes }));
    },
  };
}

export type RemindersStandIn = ReturnType<typeof createRemindersStandIn>;
