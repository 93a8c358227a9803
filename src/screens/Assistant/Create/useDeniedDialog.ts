import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../../libs/components/Dialog/useDialog';
import { useServices } from '../../../../libs/providers/services';

/** Says that a permission is missing, and leads to the phone's settings. */
export function useDeniedDialog() {
  const { t } = useTranslation();
  const { system } = useServices();
  const dialog = useDialog();
  return async (title: string) => {
    if (
      await dialog.confirm({ title, confirmLabel: t('common.openSettings') })
    ) {
      await system.openAppSettings();
    }
  };
}
