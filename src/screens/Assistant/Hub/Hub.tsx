import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Page } from '../../../../libs/components/Page/Page';
import { Chat } from '../Chat/Chat';
import { ChatInput } from '../Chat/ChatInput';
import { CreateCard } from '../Create/CreateCard';
import { Counter } from './Counter';
import { OwnKeyOffer } from './OwnKeyOffer';

export function Hub() {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  return (
    <Page
      tab
      title={t('ai.title')}
      trailing={<Counter />}
      footer={<ChatInput />}
      scrollRef={scroll}
      testID="ai-hub"
    >
      <OwnKeyOffer />
      <CreateCard />
      <Chat
        onAnswerShown={() => scroll.current?.scrollToEnd({ animated: false })}
      />
    </Page>
  );
}
