import { useTranslation } from 'react-i18next';
import type { CountdownEvent } from '../../../libs/common/models/event';
import { Button } from '../../../libs/components/Button/Button';
import { eventRequest } from '../../../libs/redux/ai/requests';
import { useAppSelector } from '../../../libs/redux/hooks';
import { sendReminderMessage } from '../../../libs/redux/thunks/ai';
import { useOnlineAction } from './Controls/useOnlineAction';
import { useReview } from './Review/useReview';

interface WriteWithAiProps {
  event: CountdownEvent;
  onMessage(text: string): void;
}

export function WriteWithAi({ event, onMessage }: WriteWithAiProps) {
  const { t } = useTranslation();
  const consent = useAppSelector(state => state.settings.aiConsent);
  const { review, reviewSheet } = useReview();
  const action = useOnlineAction(t('ai.write'));

  async function write() {
    const message = await review({
      build: withNotes => eventRequest('reminder', event, withNotes),
      send: sendReminderMessage,
    });
    if (message !== null) {
      onMessage(message);
    }
  }

  return (
    consent && (
      <>
        <Button
          compact
          kind="plain"
          icon="sparkles"
          {...action}
          onPress={write}
          testID="ai-write"
        />
        {reviewSheet}
      </>
    )
  );
}
