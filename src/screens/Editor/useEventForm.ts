import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../libs/common/limits';
import type { StackProps } from '../../../libs/common/routes';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import {
  type EventForm,
  eventFormSchema,
  fieldsOf,
  formOf,
} from '../../../libs/core/events/form';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { eventToEdit, saveEvent } from '../../../libs/redux/thunks/events';

/** The editor's form: what it opens with, how it saves, and the question before changes are lost. */
export function useEventForm({ route, navigation }: StackProps<'Editor'>) {
  const { id, prefill } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const [defaultValues] = useState(() =>
    formOf(dispatch(eventToEdit(id, prefill))),
  );
  const form = useForm<EventForm>({
    defaultValues,
    resolver: zodResolver(eventFormSchema),
  });
  const saved = useRef(false);

  usePreventRemove(form.formState.isDirty || !!prefill, async ({ data }) => {
    if (saved.current || (await dialog.confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function save(values: EventForm) {
    const changed = !id || form.formState.isDirty;
    if (
      changed &&
      (await dispatch(saveEvent(fieldsOf(values)))) === 'tooMany'
    ) {
      await dialog.inform({
        title: t('editor.newTitle'),
        message: t('common.tooManyEvents', { limit: LIMITS.events }),
      });
      return;
    }
    saved.current = true;
    if (id) {
      navigation.goBack();
    } else {
      navigation.replace('Detail', { id: values.id });
    }
  }

  return { form, isNew: !id, save };
}
