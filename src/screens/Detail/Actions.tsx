import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../libs/common/limits';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { useDialog } from '../../../libs/components/Dialog/useDialog';
import { Pill } from '../../../libs/components/Pill/Pill';
import { useToast } from '../../../libs/components/Toast/Toast';
import { Wrap } from '../../../libs/components/Wrap/Wrap';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { deleteEvent, duplicateEvent } from '../../../libs/redux/thunks/events';

export function Actions({ event }: { event: CountdownEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const [copying, setCopying] = useState(false);

  async function duplicate() {
    setCopying(true);
    const id = await dispatch(duplicateEvent(event));
    setCopying(false);
    if (id) {
      navigation.dispatch(StackActions.replace('Detail', { id }));
      toast(t('detail.duplicated'), 'copy');
    } else {
      dialog.inform({
        title: t('detail.duplicate'),
        message: t('common.tooManyEvents', { limit: LIMITS.events }),
      });
    }
  }

  async function remove() {
    const sure = await dialog.confirm({
      title: t('detail.deleteTitle', { title: event.title }),
      message: t('detail.deleteText'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      dispatch(deleteEvent(event.id));
    }
  }

  return (
    <Wrap>
      <Pill
        icon="copy-outline"
        label={t('detail.duplicate')}
        busy={copying}
        onPress={duplicate}
        testID="event-duplicate"
      />
      <Pill
        danger
        icon="trash-outline"
        label={t('common.delete')}
        onPress={remove}
        testID="event-delete"
      />
    </Wrap>
  );
}
