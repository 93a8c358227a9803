import { useTranslation } from 'react-i18next';
import { Page } from '../../../libs/components/Page/Page';
import { ProviderSettings } from './ProviderSettings';

export function AiProvider() {
  const { t } = useTranslation();
  return (
    <Page title={t('ai.providerAndKey')}>
      <ProviderSettings />
    </Page>
  );
}
