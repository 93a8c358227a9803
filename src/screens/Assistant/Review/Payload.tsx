import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiRequest } from '../../../../libs/common/models/aiRequest';
import { Group } from '../../../../libs/components/Group/Group';
import { useAppSelector } from '../../../../libs/redux/hooks';
import { providerName } from '../../AiProvider/providers';
import { ChatRows } from './ChatRows';
import { ContextRows } from './ContextRows';
import { SourceRow } from './SourceRow';
import { SummaryRow } from './SummaryRow';

/** Draws each part of a request, and says where it goes. */
export function Payload({
  request,
  children,
}: PropsWithChildren<{ request: AiRequest }>) {
  const { t } = useTranslation();
  const provider = useAppSelector(state => state.settings.aiProvider);
  const recipient =
    provider === 'builtin'
      ? t('ai.review.toBuiltIn')
      : t('ai.review.toProvider', { provider: providerName(t, provider) });
  return (
    <Group footer={recipient}>
      {request.kind === 'draft' && <SourceRow source={request.source} />}
      {request.kind === 'background' && (
        <SourceRow source={{ text: request.prompt }} />
      )}
      {request.kind === 'chat' && <ChatRows request={request} />}
      {'event' in request && <SummaryRow event={request.event} />}
      {'language' in request && <ContextRows {...request} />}
      {children}
    </Group>
  );
}
