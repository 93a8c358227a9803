import { useTranslation } from 'react-i18next';
import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/EmptyState/EmptyState';
import { Page } from '../../../libs/components/Page/Page';
import { useAppDispatch, useSetting } from '../../../libs/redux/hooks';
import { requestNotifications } from '../../../libs/redux/thunks/notifications';

export function NotificationRequest() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [, setOnboarded] = useSetting('onboarded');

  async function allow() {
    await dispatch(requestNotifications());
    setOnboarded(true);
  }

  return (
    <Page
      footer={
        <>
          <Button
            label={t('onboarding.allow')}
            onPress={allow}
            testID="onboarding-next"
          />
          <Button
            kind="plain"
            label={t('onboarding.notNow')}
            onPress={() => setOnboarded(true)}
          />
        </>
      }
    >
      <EmptyState
        icon="notifications"
        title={t('onboarding.notifyTitle')}
        text={t('onboarding.notifyText')}
      />
    </Page>
  );
}
