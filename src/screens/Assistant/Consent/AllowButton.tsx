import { useTranslation } from 'react-i18next';
import { Button } from '../../../../libs/components/Button/Button';
import { useAppDispatch } from '../../../../libs/redux/hooks';
import { settingsChanged } from '../../../../libs/redux/slices/settings';

/** The only control that gives consent. It always stands under the terms. */
export function AllowButton({ onAllowed }: { onAllowed?(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      icon="sparkles"
      label={t('ai.allow')}
      onPress={() => {
        dispatch(settingsChanged({ aiConsent: true }));
        onAllowed?.();
      }}
      testID="ai-consent-accept"
    />
  );
}
