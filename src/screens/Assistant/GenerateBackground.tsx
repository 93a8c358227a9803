import { useTranslation } from 'react-i18next';
import { Group } from '../../../libs/components/Group/Group';
import { backgroundRequest } from '../../../libs/redux/ai/requests';
import { useAppSelector } from '../../../libs/redux/hooks';
import { sendBackground } from '../../../libs/redux/thunks/ai';
import { PromptField } from './Controls/PromptField';
import { useOnlineAction } from './Controls/useOnlineAction';
import { useReview } from './Review/useReview';

interface GenerateBackgroundProps {
  /** The description starts as this. */
  title: string;
  /** The photo is held, and the caller releases it. */
  onPhoto(name: string): void;
}

export function GenerateBackground({
  title,
  onPhoto,
}: GenerateBackgroundProps) {
  const { t } = useTranslation();
  const consent = useAppSelector(state => state.settings.aiConsent);
  const heading = useOnlineAction(t('ai.generate')).label;
  const { review, reviewSheet } = useReview();

  async function generate(prompt: string) {
    const name = await review({
      build: () => backgroundRequest(prompt),
      send: sendBackground,
    });
    if (name !== null) {
      onPhoto(name);
    }
    // The description stays, for another try.
    return false;
  }

  return (
    consent && (
      <Group padded title={heading}>
        <PromptField
          label={t('ai.describePicture')}
          actionLabel={t('ai.generate')}
          initialText={title}
          onSubmit={generate}
          testID="ai-background"
        />
        {reviewSheet}
      </Group>
    )
  );
}
