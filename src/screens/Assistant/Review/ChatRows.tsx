import { useState } from 'react';
import type { AiRequest } from '../../../../libs/common/models/aiRequest';
import { Row } from '../../../../libs/components/Row/Row';
import { Sheet } from '../../../../libs/components/Sheet/Sheet';
import { useLocale } from '../../../../libs/providers/locale';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { TILES } from '../../../../libs/styles/theme';
import { Bubble } from '../Chat/Bubble';
import { GroupList } from '../Controls/GroupList';
import { SourceRow } from './SourceRow';
import { SummaryRow } from './SummaryRow';

export function ChatRows({ request }: { request: AiRequest<'chat'> }) {
  const { question, events, history } = request;
  const { t, number } = useLocale();
  const total = useAppSelector(state => state.events.length);
  const [opened, setOpened] = useState<'events' | 'history' | null>(null);
  const eventCount = t('common.events', { count: events.length });
  const close = () => setOpened(null);

  return (
    <>
      <SourceRow source={{ text: question }} />
      {events.length > 0 && (
        <Row
          icon="list"
          color={TILES.green}
          title={eventCount}
          subtitle={
            total > events.length ? t('ai.review.capped', { total }) : undefined
          }
          value={t('ai.review.fields')}
          onPress={() => setOpened('events')}
        />
      )}
      {history.length > 0 && (
        <Row
          icon="chatbubbles"
          color={TILES.purple}
          title={t('ai.chat.earlier')}
          value={number(history.length)}
          onPress={() => setOpened('history')}
        />
      )}
      <Sheet
        tall
        title={eventCount}
        visible={opened === 'events'}
        onClose={close}
      >
        <GroupList
          items={events}
          renderRow={event => <SummaryRow event={event} />}
        />
      </Sheet>
      <Sheet
        title={t('ai.chat.earlier')}
        visible={opened === 'history'}
        onClose={close}
      >
        {history.map((turn, index) => (
          <Bubble key={index} {...turn} />
        ))}
      </Sheet>
    </>
  );
}
