import { useTranslation } from 'react-i18next';
import { Label } from '../../../../libs/components/Label/Label';
import { Page } from '../../../../libs/components/Page/Page';
import { AllowButton } from './AllowButton';
import { Terms } from './Terms';

export function Consent() {
  const { t } = useTranslation();
  return (
    <Page
      tab
      title={t('ai.title')}

      testID="ai-consent"
    >
      <Label tone="secondary">{t('ai.consent.pitch')}</Label>
      <Terms />
      <AllowButton />
    </Page>
  );
}
