import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '../../../../libs/common/limits';
import type {
  CountdownEvent,
  Reminder,
} from '../../../../libs/common/models/event';
import { Button } from '../../../../libs/components/Button/Button';
import { Group } from '../../../../libs/components/Group/Group';
import { Input } from '../../../../libs/components/Input/Input';
import { Label } from '../../../../libs/components/Label/Label';
import { dateProblem } from '../../../../libs/core/calendar/validate';
import { reminderFormSchema } from '../../../../libs/core/events/reminderForm';
import { useLocale } from '../../../../libs/providers/locale';
import { WriteWithAi } from '../../Assistant/WriteWithAi';
import { PermissionBanner } from '../../ReminderCheck/PermissionBanner';
import { styles } from './style';
import { TimingFields } from './TimingFields';

interface ReminderEditorProps {
  reminder: Reminder;
  /** As the editor holds it, saved or not. */
  event: CountdownEvent;
  onDirty(dirty: boolean): void;
  onDone(reminder: Reminder): void;
  onRemove?(): void;
}

export function ReminderEditor({
  reminder,
  event,
  onDirty,
  onDone,
  onRemove,
}: ReminderEditorProps) {
  const { offsetValue, offsetUnit, timeOfDay, ...rest } = reminder;
  const { t, number } = useLocale();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      timing: { offsetValue: number(offsetValue), offsetUnit, timeOfDay },
      message: reminder.message,
    },
    resolver: zodResolver(reminderFormSchema),
    mode: 'onChange',
  });
  const timing = useController({ control, name: 'timing' }).field;
  const message = useController({ control, name: 'message' }).field;
  const { isDirty, errors } = formState;
  const limit = LIMITS.reminderMessage;

  useEffect(() => onDirty(isDirty), [onDirty, isDirty]);

  return (
    <>
      <PermissionBanner />
      <TimingFields
        event={event}
        timing={timing.value}
        onChange={timing.onChange}
      />
      <Group error={errors.message && t('common.tooLong', { limit })}>
        <Input
          multiline
          label={t('reminderEditor.message')}
          value={message.value}
          onChangeText={message.onChange}
          style={styles.message}
          testID="reminder-message"
        />
        <View style={styles.underMessage}>
          {!dateProblem(event) && (
            <WriteWithAi event={event} onMessage={message.onChange} />
          )}
          <Label
            variant="caption"
            tone="secondary"
            tabular
            style={styles.counter}
          >
            {[[...message.value].length, limit].map(number).join('/')}
          </Label>
        </View>
      </Group>
      <Button
        label={t('common.done')}
        onPress={handleSubmit(done =>
          onDone({ ...rest, ...done.timing, message: done.message }),
        )}
        testID="reminder-done"
      />
      {onRemove && (
        <Button
          kind="plainDanger"
          label={t('reminderEditor.remove')}
          onPress={onRemove}
          testID="reminder-remove"
        />
      )}
    </>
  );
}
