import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../common/limits';
import type { CountdownEvent } from '../../common/models/event';
import { useAppDispatch } from '../../redux/hooks';
import { addEvents } from '../../redux/thunks/events';
import { Button } from '../Button/Button';
import { useDialog } from '../Dialog/useDialog';
import { useToast } from '../Toast/Toast';

interface AddEventsButtonProps {
  events: CountdownEvent[];
  testID: string;
}

/** Adds the events that the user ticked, says how many, and shows them on Home. */
export function AddEventsButton({ events, testID }: AddEventsButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  // A second press can arrive before the button is drawn as busy.
  const adding = useRef(false);
  const count = events.length;

  async function add() {
    if (adding.current) {
      return;
    }
    adding.current = true;
    setBusy(true);
    if ((await dispatch(addEvents(events))) === 'tooMany') {
      adding.current = false;
      setBusy(false);
      dialog.inform({
        title: t('common.tooManyEvents', { limit: LIMITS.events }),
      });
      return;
    }
    toast(t('addEvents.added', { count }));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }

  return (
    <Button
      label={count > 0 ? t('addEvents.add', { count }) : t('common.add')}
      disabled={count === 0}
      busy={busy}
      onPress={add}
      testID={testID}
    />
  );
}
