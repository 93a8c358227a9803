import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../libs/components/Button/Button';
import { Group } from '../../../../libs/components/Group/Group';
import { Row } from '../../../../libs/components/Row/Row';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { SwitchRow } from '../../../../libs/components/SwitchRow/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../../libs/redux/hooks';
import { settingsChanged } from '../../../../libs/redux/slices/settings';
import { TILES } from '../../../../libs/styles/theme';
import { providerName } from '../../AiProvider/providers';
import { AllowButton } from '../../Assistant/Consent/AllowButton';
import { Terms } from '../../Assistant/Consent/Terms';

export function AiSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const consent = useAppSelector(state => state.settings.aiConsent);
  const provider = useAppSelector(state => state.settings.aiProvider);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <Group title={t('ai.title')}>
      <SwitchRow
        icon="sparkles"
        color={TILES.indigo}
        title={t('ai.allow')}
        checked={consent}
        onChange={wanted =>
          wanted
            ? setAsking(true)
            : dispatch(settingsChanged({ aiConsent: false }))
        }
        testID="settings-ai-consent"
      />
      <Row
        icon="key"
        color={TILES.slate}
        title={t('ai.providerAndKey')}
        value={providerName(t, provider)}
        onPress={() => navigation.navigate('AiProvider')}
        testID="settings-ai-provider"
      />
      <Sheet title={t('ai.title')} visible={asking} onClose={close}>
        <Terms />
        <AllowButton onAllowed={close} />
        <Button kind="plain" label={t('common.cancel')} onPress={close} />
      </Sheet>
    </Group>
  );
}
