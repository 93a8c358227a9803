import { startAtText } from '../../libs/core/calendar/wallText';
import { toWallTime } from '../../libs/core/calendar/zone';
import type { RemindersStandIn } from '../standIns/reminders';
import type { SystemStandIn } from '../standIns/system';
import { Section, Toggle, useObserved } from './controls';
import { NotificationCard } from './NotificationCard';
import { PermissionChoices } from './PermissionChoices';

const LATE_MINUTES = 5;
const SETTING_NAMES = {
  notifications: 'notification',
  exactAlarms: 'exact alarm',
  battery: 'battery',
};

interface RemindersSectionProps {
  reminders: RemindersStandIn;
  system: SystemStandIn;
}

export function RemindersSection({ reminders, system }: RemindersSectionProps) {
  const phone = useObserved(reminders.state);
  useObserved(system.overrides);

  const set: typeof reminders.set = controls => {
    reminders.set(controls);
    system.resume();
  };
  function timeOf(instant: number) {
    const { day, minute } = toWallTime(instant, system.region().zone);
    return startAtText(day, minute).replace('T', ' ');
  }

  return (
    <Section title="Notifications">
      <PermissionChoices value={phone} onChange={set} />
      <Toggle
        label="Exact alarms allowed"
        checked={phone.exactAlarms}
        onChange={exactAlarms => set({ exactAlarms })}
      />
      <Toggle
        label="Battery restricted"
        checked={phone.batteryRestricted}
        onChange={batteryRestricted => set({ batteryRestricted })}
      />
      <Toggle
        label={`Deliver ${LATE_MINUTES} minutes late`}
        checked={phone.lateMinutes > 0}
        onChange={late => set({ lateMinutes: late ? LATE_MINUTES : 0 })}
      />
      {phone.openedSetting && (
        <p className="hint">
          The app opened the phone’s {SETTING_NAMES[phone.openedSetting]}{' '}
          settings. Change them above.
        </p>
      )}
      {phone.tray.map(item => (
        <NotificationCard key={item.id} reminders={reminders} item={item} />
      ))}
      <p className="hint">
        {phone.tray.length} fired, {phone.pending.length} pending
      </p>
      <ul>
        {phone.pending.map(({ id, title, message, fireAt }) => (
          <li key={id} title={message}>
            <bdi>{title}</bdi> <small>{timeOf(fireAt)}</small>
          </li>
        ))}
      </ul>
    </Section>
  );
}
