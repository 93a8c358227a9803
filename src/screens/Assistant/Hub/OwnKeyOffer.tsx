import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../libs/components/Banner/Banner';
import { wantsOwnKey } from '../../../../libs/core/ai/gate';
import { useAiBlock } from '../Controls/useAiBlock';

export function OwnKeyOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useAiBlock();
  return (
    wantsOwnKey(block) && (
      <Banner
        icon="key"
        text={t(`ai.failures.${block}`)}
        actions={[
          {
            label: t('ai.addOwnKey'),
            onPress: () => navigation.navigate('AiProvider'),
          },
        ]}
      />
    )
  );
}
