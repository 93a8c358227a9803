import { useTranslation } from 'react-i18next';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { Group } from '../../../libs/components/Group/Group';
import { ReminderRow } from '../../../libs/components/ReminderRow/ReminderRow';
import { PermissionBanner } from '../ReminderCheck/PermissionBanner';

export function Reminders({ event }: { event: CountdownEvent }) {
  const { t } = useTranslation();
  return (
    <>
      <Group title={t('event.reminders')}>
        {event.reminders.map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} schedule={event} />
        ))}
      </Group>
      <PermissionBanner />
    </>
  );
}
