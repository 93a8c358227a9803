import { SNOOZE_MINUTES } from '../../libs/common/models/alarms';
import type { RemindersStandIn, Rung } from '../standIns/reminders';
import { useObserved } from './controls';
import './notifications.css';

interface NotificationCardProps {
  reminders: RemindersStandIn;
  item: Rung;
  testId?: string;
}

/** A notification that has rung, as the system would draw it. */
export function NotificationCard(props: NotificationCardProps) {
  const { reminders, item, testId } = props;
  const { labels } = useObserved(reminders.state);
  return (
    <div className="notification">
      <button
        className="notification-text"
        data-testid={testId}
        onClick={() => reminders.press(item.id)}
      >
        <strong dir="auto">{item.title}</strong>
        <span dir="auto">{item.message}</span>
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => reminders.dismiss(item.id)}
      >
        ×
      </button>
      {item.alarm && (
        <div className="notification-actions">
          {SNOOZE_MINUTES.map(minutes => (
            <button
              key={minutes}
              onClick={() => reminders.snooze(item.id, minutes)}
            >
              {labels?.snooze[minutes]}
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
