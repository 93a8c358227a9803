import { useState } from 'react';
import type { RemindersStandIn, Rung } from '../standIns/reminders';
import { useObserved } from './controls';
import { NotificationCard } from './NotificationCard';

const MOST_AT_ONCE = 3;

/** Shows what has just rung over the app. It stays in the side panel afterwards. */
export function NotificationBanner(props: { reminders: RemindersStandIn }) {
  const { reminders } = props;
  const { tray } = useObserved(reminders.state);
  const [faded, setFaded] = useState(0);
  const place = (item: Rung) => reminders.rung.indexOf(item);
  const fresh = tray.filter(item => place(item) >= faded);

  return (
    <div className="notification-banner" aria-live="polite">
      {fresh.slice(-MOST_AT_ONCE).map(item => (
        <div
          key={place(item)}
          // A CSS animation keeps real time when the page's clock is faked.
          onAnimationEnd={() =>
            setFaded(count => Math.max(count, place(item) + 1))
          }
        >
          <NotificationCard {...props} item={item} testId="notification" />
        </div>
      ))}
    </div>
  );
}
