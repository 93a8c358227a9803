import { useTranslation } from 'react-i18next';
import { Banner } from '../../../libs/components/Banner/Banner';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useMends } from './useMends';

/** Says why a reminder would not ring, or ring late. Nothing when all is well. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const mends = useMends();
  const permission = useAppSelector(state => state.permissions.notifications);
  const exactAlarms = useAppSelector(state => state.permissions.exactAlarms);

  if (permission === 'unasked' || permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        text={t(`notifications.${permission}`)}
        actions={[
          permission === 'unasked' ? mends.ask : mends.open('notifications'),
        ]}
        testID="permission-banner"
      />
    );
  }
  return exactAlarms ? null : (
    <Banner
      icon="alarm"
      text={t('notifications.inexact')}
      actions={[mends.open('exactAlarms')]}
      testID="permission-banner"
    />
  );
}
