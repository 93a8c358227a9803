import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { Page } from '../../../libs/components/Page/Page';
import { useToast } from '../../../libs/components/Toast/Toast';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { sendTestNotification } from '../../../libs/redux/thunks/notifications';
import { Conditions } from './Conditions';
import { NextReminders } from './NextReminders';

export function ReminderCheck() {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const allowed = useAppSelector(
    state => state.permissions.notifications === 'granted',
  );

  const sendTest = () =>
    dispatch(sendTestNotification()).then(
      () => toast(t('reminderCheck.testSent')),
      () => toast(t('reminderCheck.failed'), 'alert-circle'),
    );

  return (
    <Page title={t('settings.reminderCheck')} testID="reminder-check">
      <Conditions />
      <Button
        kind="tinted"
        icon="paper-plane"
        label={t('reminderCheck.test')}
        disabled={!allowed}
        onPress={sendTest}
      />
      <NextReminders allowed={allowed} />
    </Page>
  );
}
