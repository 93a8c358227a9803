import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../libs/redux/hooks';

/** A button's label and state, which say so while the phone is offline. */
export function useOnlineAction(action: string) {
  const { t } = useTranslation();
  const online = useAppSelector(state => state.aiStatus.online);
  return {
    label: online ? action : t('ai.offlineAction', { action }),
    disabled: !online,
  };
}
