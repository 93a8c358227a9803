import { CALL_FAILURES } from '../../libs/common/models/aiReply';
import type { AiRequest } from '../../libs/common/models/aiRequest';
import type { Models } from '../../libs/common/models/assistant';
import type { AiProvider } from '../../libs/common/models/settings';
import type { AiClient, AiClients } from '../../libs/common/services/ai';
import { AiError } from '../../libs/core/ai/error';
import { cannedReply } from './aiReplies';
import { createObservable } from './observable';

/** `silence` never answers, which leaves the call to be cancelled or timed out. */
export const AI_OUTCOMES = ['answer', 'silence', ...CALL_FAILURES] as const;
export type AiOutcome = (typeof AI_OUTCOMES)[number];

export interface RecordedCall {
  provider: AiProvider;
  models?: Models;
  request: AiRequest;
  aborted: boolean;
}

/** Answers from a few rules, records each call, and makes no request. */
export function createAiStandIn() {
  const calls = createObservable<RecordedCall[]>([]);
  const outcome = createObservable<AiOutcome>('answer');
  /** The app notices a change on its next request or resume. */
  const hasBuiltIn = createObservable(true);

  function client(provider: AiProvider, models?: Models): AiClient {
    async function answer(request: AiRequest, signal: AbortSignal) {
      const call = { provider, models, request, aborted: false };
      calls.set([...calls.get(), call]);
      const chosen = outcome.get();
      switch (chosen) {
        case 'answer':
          return cannedReply(request);
        case 'invalid':
          return { unexpected: true };
        case 'silence':
          await new Promise(end => signal.addEventListener('abort', end));
          calls.set(
            calls
              .get()
              .map(it => (it === call ? { ...it, aborted: true } : it)),
          );
          throw new AiError('cancelled');
        default:
          throw new AiError(chosen);
      }
    }
    return {
      draftEvent: (source, { signal, ...rest }) =>
        answer({ kind: 'draft', source, ...rest }, signal),
      chat: (question, events, { signal, ...rest }) =>
        answer({ kind: 'chat', question, events, ...rest }, signal),
      reminderMessage: (event, { signal, ...rest }) =>
        answer({ kind: 'reminder', event, ...rest }, signal),
      giftIdeas: (event, { signal, ...rest }) =>
        answer({ kind: 'gifts', event, ...rest }, signal),
      cardBackground: (prompt, { signal }) =>
        answer({ kind: 'background', prompt }, signal),
    };
  }

  const clients: AiClients = {
    builtIn: () => (hasBuiltIn.get() ? client('builtin') : null),
    withKey: (provider, _key, models) => client(provider, models),
  };

  return { ...clients, calls, outcome, hasBuiltIn };
}

export type AiStandIn = ReturnType<typeof createAiStandIn>;
