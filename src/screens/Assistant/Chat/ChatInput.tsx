import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { chatRequest } from '../../../../libs/redux/ai/requests';
import { sendChat } from '../../../../libs/redux/thunks/ai';
import { PromptField } from '../Controls/PromptField';
import { useReview } from '../Review/useReview';

export function ChatInput() {
  const { t } = useTranslation();
  const { review, reviewSheet } = useReview();

  async function submit(question: string) {
    const answer = await review({
      build: withNotes => chatRequest(question, withNotes),
      send: sendChat,
    });
    if (answer !== null) {
      AccessibilityInfo.announceForAccessibility(answer);
    }
    return answer !== null;
  }

  return (
    <>
      <PromptField
        label={t('ai.chat.question')}
        actionLabel={t('ai.chat.submit')}
        onSubmit={submit}
        testID="ai-question"
      />
      {reviewSheet}
    </>
  );
}
