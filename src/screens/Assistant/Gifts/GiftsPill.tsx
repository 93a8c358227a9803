import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventRecord } from '../../../../libs/common/models/event';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { eventRequest } from '../../../../libs/redux/ai/requests';
import { sendGiftIdeas } from '../../../../libs/redux/thunks/ai';
import { AiPill } from '../Controls/AiPill';
import { useReview } from '../Review/useReview';
import { EventChooser } from './EventChooser';
import { IdeaList } from './IdeaList';

export function GiftsPill() {
  const { t } = useTranslation();
  const { review, reviewSheet } = useReview();
  const [choosing, setChoosing] = useState(false);
  const [found, setFound] = useState<{
    event: EventRecord;
    ideas: string[];
  } | null>(null);

  async function suggest(event: EventRecord) {
    setChoosing(false);
    const ideas = await review({
      build: withNotes => eventRequest('gifts', event, withNotes),
      send: sendGiftIdeas,
    });
    setFound(ideas && { event, ideas });
  }

  return (
    <>
      <AiPill
        icon="gift"
        label={t('ai.gifts.title')}
        onPress={() => setChoosing(true)}
        testID="ai-gifts"
      />
      <Sheet
        tall
        title={t('ai.gifts.choose')}
        visible={choosing}
        onClose={() => setChoosing(false)}
      >
        <EventChooser onChoose={suggest} />
      </Sheet>
      {reviewSheet}
      <Sheet
        title={t('ai.gifts.title')}
        visible={found !== null}
        onClose={() => setFound(null)}
      >
        {found && <IdeaList {...found} onAdded={() => setFound(null)} />}
      </Sheet>
    </>
  );
}
