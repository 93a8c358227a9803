import type { NotificationEvent } from '../common/services/reminders';

/**
 * Routes what the system reports about notifications. One press can arrive as
 * a background event, a foreground event and the launch notification, and any
 * of them before the app can show a screen.
 */
export function createNotificationInbox() {
  const answered = new Set<string>();
  const waiting: NotificationEvent[] = [];
  let inFront: ((event: NotificationEvent) => void) | undefined;
  let inBackground: ((event: NotificationEvent) => Promise<void>) | undefined;

  /** A notification goes when it is touched, so it is answered only once. */
  function isNews({ kind, alarm }: NotificationEvent) {
    const key = `${alarm.id}@${alarm.fireAt}`;
    if (kind === 'delivered') {
      return true;
    }
    const isFirst = !answered.has(key);
    answered.add(key);
    return isFirst;
  }

  function postInFront(event: NotificationEvent | undefined) {
    if (!event || !isNews(event)) {
      return;
    }
    if (inFront) {
      inFront(event);
    } else if (event.kind !== 'pressed' && inBackground) {
      inBackground(event);
    } else {
      waiting.push(event);
    }
  }

  return {
    postInFront,
    async postInBackground(event: NotificationEvent | undefined) {
      // A press brings the app to the front, where it is dealt with.
      if (!event || event.kind === 'pressed' || !inBackground) {
        postInFront(event);
      } else if (isNews(event)) {
        await inBackground(event);
      }
    },
    listen(listener: (event: NotificationEvent) => void) {
      inFront = listener;
      waiting.splice(0).forEach(event => listener(event));
      return () => {
        // Android can mount a new activity before it unmounts the old one.
        if (inFront === listener) {
          inFront = undefined;
        }
      };
    },
    setBackgroundHandler(handler: (event: NotificationEvent) => Promise<void>) {
      inBackground = handler;
    },
  };
}
