import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/services';
import { Banner } from '../Banner/Banner';
import type { IconName } from '../Icon/Icon';

/** Says that a permission was refused, and leads to the app's page in the phone's settings. */
export function DeniedBanner(props: { icon: IconName; text: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Banner
      {...props}
      actions={[
        {
          label: t('common.openSettings'),
          onPress: () => system.openAppSettings(),
        },
      ]}
    />
  );
}
