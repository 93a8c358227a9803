import { App } from '../App';
import type { Handle } from './handle';
import { useObserved } from './panel/controls';
import { NotificationBanner } from './panel/NotificationBanner';
import { Panel } from './panel/Panel';
import { useWallClock } from './panel/useWallClock';
import type { Observed } from './standIns/observable';
import type { SystemStandIn } from './standIns/system';

const FRAME_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

const wideWindow = matchMedia('(min-width: 900px)');
const isWide: Observed<boolean> = {
  get: () => wideWindow.matches,
  subscribe(listener) {
    wideWindow.addEventListener('change', listener);
    return () => wideWindow.removeEventListener('change', listener);
  },
};

function SystemBars({ system }: { system: SystemStandIn }) {
  return (
    <div className="system-bars" aria-hidden>
      {useWallClock(system).split('T')[1]}
    </div>
  );
}

/** The app in a phone frame beside the panel, or alone in a narrow window. */
export function Preview({ dev }: { dev: Handle }) {
  const { services, store } = dev;
  const wide = useObserved(isWide);
  return (
    <div className={wide ? 'preview wide' : 'preview'}>
      <main className="phone">
        <App
          services={services}
          store={store}
          insets={wide ? FRAME_INSETS : undefined}
        />
        {wide && <SystemBars system={services.system} />}
        <NotificationBanner reminders={services.reminders} />
      </main>
      {wide && <Panel dev={dev} />}
    </div>
  );
}
