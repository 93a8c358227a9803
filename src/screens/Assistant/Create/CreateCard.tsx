import { useTranslation } from 'react-i18next';
import { Group } from '../../../../libs/components/Group/Group';
import { Label } from '../../../../libs/components/Label/Label';
import { Wrap } from '../../../../libs/components/Wrap/Wrap';
import { PromptField } from '../Controls/PromptField';
import { GiftsPill } from '../Gifts/GiftsPill';
import { PhotoPill } from './PhotoPill';
import { useDraft } from './useDraft';
import { VoicePill } from './VoicePill';

export function CreateCard() {
  const { t } = useTranslation();
  const { draft, reviewSheet } = useDraft();
  return (
    <Group padded>
      <Label role="heading" variant="headline">
        {t('ai.create.title')}
      </Label>
      <PromptField
        label={t('ai.create.sentence')}
        actionLabel={t('ai.create.submit')}
        onSubmit={text => draft({ text })}
        testID="ai-sentence"
      />
      <Wrap>
        <VoicePill onRecorded={audio => draft({ audio })} />
        <PhotoPill onPhoto={photo => draft({ photo })} />
        <GiftsPill />
      </Wrap>
      {reviewSheet}
    </Group>
  );
}
