import { type AiReply, REPLY_SCHEMAS } from '../../common/models/aiReply';
import type { AiKind, AiRequest } from '../../common/models/aiRequest';
import type { AiClient } from '../../common/services/ai';
import { AiError } from '../../core/ai/error';

const TIMEOUT_MS = 60_000;
const IMAGE_TIMEOUT_MS = 180_000;

function call(client: AiClient, request: AiRequest, signal: AbortSignal) {
  if (request.kind === 'background') {
    return client.cardBackground(request.prompt, { signal });
  }
  const options = { language: request.language, signal };
  switch (request.kind) {
    case 'draft':
      return client.draftEvent(request.source, {
        ...options,
        today: request.today,
      });
    case 'chat': {
      const { question, events, today, history } = request;
      return client.chat(question, events, { ...options, today, history });
    }
    case 'reminder':
      return client.reminderMessage(request.event, options);
    case 'gifts':
      return client.giftIdeas(request.event, options);
  }
}

/** Makes one call, with a time limit, and resolves to its checked reply. */
export async function ask<Kind extends AiKind>(
  client: AiClient,
  request: AiRequest & { kind: Kind },
  signal: AbortSignal,
): Promise<AiReply<Kind>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopped = new Promise<never>((_, reject) => {
    const stop = (why: 'cancelled' | 'timeout') => () => {
      reject(new AiError(why));
      controller.abort();
    };
    signal.addEventListener('abort', stop('cancelled'));
    timer = setTimeout(
      stop('timeout'),
      request.kind === 'background' ? IMAGE_TIMEOUT_MS : TIMEOUT_MS,
    );
  });
  try {
    const json = await Promise.race([
      stopped,
      call(client, request, controller.signal),
    ]);
    const reply = REPLY_SCHEMAS[request.kind].safeParse(json);
    if (!reply.success) {
      throw new AiError('invalid');
    }
    return reply.data as AiReply<Kind>;
  } finally {
    clearTimeout(timer);
  }
}
