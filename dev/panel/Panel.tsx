import type { Handle } from '../handle';
import { AiSection } from './AiSection';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import './panel.css';
import { PhoneSection } from './PhoneSection';
import { RemindersSection } from './RemindersSection';
import { SamplesSection } from './SamplesSection';
import { WidgetsSection } from './WidgetsSection';

export function Panel({ dev }: { dev: Handle }) {
  const { ai, calendar, links, network, recorder, reminders, system, widgets } =
    dev.services;
  return (
    <aside className="panel" aria-label="Stand-in phone">
      <header>
        <strong>Stand-in phone</strong>
        <p className="hint">
          The app is the real one. Everything outside it is simulated here.
        </p>
      </header>
      <div>
        <SamplesSection dev={dev} />
        <ClockSection system={system} />
        <PhoneSection dev={dev} />
        <AiSection ai={ai} network={network} recorder={recorder} />
      </div>
      <div>
        <RemindersSection reminders={reminders} system={system} />
        <CalendarSection calendar={calendar} system={system} />
        <WidgetsSection widgets={widgets} system={system} onOpen={links.open} />
      </div>
    </aside>
  );
}
