import type { CalendarEntry } from '../../libs/common/services/phoneCalendar';
import { dateText, timeText } from '../../libs/core/calendar/wallText';
import { toWallTime } from '../../libs/core/calendar/zone';
import type { CalendarStandIn } from '../standIns/calendar';
import type { SystemStandIn } from '../standIns/system';
import { Section, Toggle, useObserved } from './controls';
import { PermissionChoices } from './PermissionChoices';

const describe = ({ day, allDay, start, zone, repeat }: CalendarEntry) =>
  [
    dateText(day),
    allDay ? 'all day' : timeText(toWallTime(start, zone).minute),
    repeat === 'none' ? 'once' : repeat,
  ].join(', ');

interface CalendarSectionProps {
  calendar: CalendarStandIn;
  system: SystemStandIn;
}

export function CalendarSection({ calendar, system }: CalendarSectionProps) {
  const phone = useObserved(calendar.state);

  const set: typeof calendar.set = controls => {
    calendar.set(controls);
    system.resume();
  };
  function remove(id: string) {
    calendar.removeOutside(id);
    system.resume();
  }

  return (
    <Section title="Phone calendar">
      <PermissionChoices value={phone} onChange={set} />
      <Toggle
        label="Has a writable calendar"
        checked={phone.writable}
        onChange={writable => set({ writable })}
      />
      {phone.entries.length === 0 && <p className="hint">No entries</p>}
      <ul>
        {phone.entries.map(entry => (
          <li key={entry.id}>
            <bdi>{entry.title}</bdi> <small>{describe(entry)}</small>
            <div className="buttons">
              <button onClick={() => remove(entry.id)}>Remove entry</button>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  );
}
