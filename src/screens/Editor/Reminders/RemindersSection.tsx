import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type {
  CountdownEvent,
  Reminder,
} from '../../../../libs/common/models/event';
import { Group } from '../../../../libs/components/Group/Group';
import { ReminderRow } from '../../../../libs/components/ReminderRow/ReminderRow';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { createEvent } from '../../../../libs/core/events/create';
import {
  type EventForm,
  fieldsOf,
  scheduleOf,
} from '../../../../libs/core/events/form';
import { defaultTiming } from '../../../../libs/core/events/reminderForm';
import { useServices } from '../../../../libs/providers/services';
import { AddRow } from '../AddRow';
import { useField } from '../useField';
import { ReminderEditor } from './ReminderEditor';

export function RemindersSection() {
  const { t } = useTranslation();
  const { system } = useServices();
  const form = useFormContext<EventForm>();
  const [when] = useField('when');
  const [reminders, setReminders] = useField('reminders');
  const [open, setOpen] = useState<{
    reminder: Reminder;
    event: CountdownEvent;
  }>();
  const [dirty, setDirty] = useState(false);
  const exists = reminders.some(({ id }) => id === open?.reminder.id);

  const edit = (reminder: Reminder) =>
    setOpen({
      reminder,
      event: createEvent(fieldsOf(form.getValues()), system.now()),
    });

  function finish(changed: Reminder[]) {
    setReminders(changed);
    setOpen(undefined);
  }

  const keep = (done: Reminder) =>
    finish(
      exists
        ? reminders.map(old => (old.id === done.id ? done : old))
        : [...reminders, done],
    );
  const remove = () =>
    finish(reminders.filter(({ id }) => id !== open?.reminder.id));

  return (
    <Group title={t('event.reminders')}>
      {reminders.map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          schedule={scheduleOf(when)}
          onPress={() => edit(reminder)}
        />
      ))}
      <AddRow
        title={t('reminderEditor.add')}
        onPress={() =>
          edit({
            ...defaultTiming(when.allDay),
            id: uuid(),
            eventId: form.getValues('id'),
            message: '',
            scheduledNotificationId: null,
          })
        }
        testID="reminder-add"
      />
      <Sheet
        title={t('reminderEditor.title')}
        visible={!!open}
        dirty={dirty}
        onClose={() => setOpen(undefined)}
      >
        {open && (
          <ReminderEditor
            {...open}
            onDirty={setDirty}
            onDone={keep}
            onRemove={exists ? remove : undefined}
          />
        )}
      </Sheet>
    </Group>
  );
}
