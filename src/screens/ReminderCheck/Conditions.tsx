import { useTranslation } from 'react-i18next';
import { Group } from '../../../libs/components/Group/Group';
import { useServices } from '../../../libs/providers/services';
import { useAppSelector } from '../../../libs/redux/hooks';
import { SUBJECTS } from '../../../libs/styles/subjects';
import { TILES } from '../../../libs/styles/theme';
import { Condition } from './Condition';
import { useMends } from './useMends';

/** What the phone must allow for reminders to ring, and to ring on time. */
export function Conditions() {
  const { t } = useTranslation();
  const { system } = useServices();
  const mends = useMends();
  const { notifications, exactAlarms, batteryRestricted } = useAppSelector(
    state => state.permissions,
  );
  const onAndroid = system.platform === 'android';
  const notificationProblem =
    notifications === 'denied'
      ? { text: t('reminderCheck.off'), mend: mends.open('notifications') }
      : { text: t('notifications.unasked'), mend: mends.ask };

  return (
    <Group>
      <Condition
        {...SUBJECTS.reminder}
        title={t('reminderCheck.notifications')}
        met={notifications === 'granted'}
        metText={t('reminderCheck.allowed')}
        problem={notificationProblem}
        testID="check-notifications"
      />
      {onAndroid && (
        <>
          <Condition
            icon="alarm"
            color={TILES.orange}
            title={t('reminderCheck.exactAlarms')}
            met={exactAlarms}
            metText={t('reminderCheck.allowed')}
            problem={{
              text: t('notifications.inexact'),
              mend: mends.open('exactAlarms'),
            }}
            testID="check-exact-alarms"
          />
          <Condition
            icon="battery-half"
            color={TILES.green}
            title={t('reminderCheck.battery')}
            met={!batteryRestricted}
            metText={t('reminderCheck.unrestricted')}
            problem={{
              text: t('reminderCheck.restricted'),
              mend: mends.open('battery'),
            }}
            testID="check-battery"
          />
        </>
      )}
    </Group>
  );
}
