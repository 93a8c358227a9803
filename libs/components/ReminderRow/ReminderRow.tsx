import type { Reminder, Schedule } from '../../common/models/event';
import { nextFireTime } from '../../core/reminders/fireTime';
import { useAt } from '../../providers/clock';
import { useLocale } from '../../providers/locale';
import { SUBJECTS } from '../../styles/subjects';
import { Row } from '../Row/Row';

interface ReminderRowProps {
  reminder: Reminder;
  schedule: Schedule;
  onPress?(): void;
}

/** A reminder, and when it next rings. */
export function ReminderRow({ reminder, schedule, onPress }: ReminderRowProps) {
  const { t, offset, moment } = useLocale();
  const at = useAt();
  const fireAt = nextFireTime(schedule, reminder, at);
  const before = offset(reminder, schedule.allDay);
  return (
    <Row
      {...SUBJECTS.reminder}
      title={reminder.message || before}
      subtitle={reminder.message && before}
      value={
        fireAt === null ? t('reminderEditor.passedShort') : moment(fireAt, at)
      }
      onPress={onPress}
      testID="reminder-row"
    />
  );
}
