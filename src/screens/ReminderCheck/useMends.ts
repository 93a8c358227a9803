import { useTranslation } from 'react-i18next';
import type { ReminderSetting } from '../../../libs/common/services/reminders';
import { useServices } from '../../../libs/providers/services';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { requestNotifications } from '../../../libs/redux/thunks/notifications';

/** The actions that put right what keeps reminders from ringing. */
export function useMends() {
  const { t } = useTranslation();
  const { reminders, system } = useServices();
  const dispatch = useAppDispatch();
  return {
    ask: {
      label: t('onboarding.allow'),
      onPress: () => dispatch(requestNotifications()),
    },
    open: (setting: ReminderSetting) => ({
      label: t('common.openSettings'),
      // Some makers leave out a settings page. The app's own is always there.
      onPress: () =>
        reminders.openSettings(setting).catch(() => system.openAppSettings()),
    }),
  };
}
