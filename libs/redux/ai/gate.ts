import type { AiReply, AiResult } from '../../common/models/aiReply';
import type { AiKind, AiRequest } from '../../common/models/aiRequest';
import type { AiProvider } from '../../common/models/settings';
import type { AiClient } from '../../common/services/ai';
import { AiError, failureOf } from '../../core/ai/error';
import { usageDate } from '../../core/ai/gate';
import { DEFAULT_MODELS } from '../../core/ai/models';
import { selectAiBlock } from '../selectors/ai';
import { selectAt } from '../selectors/context';
import { readinessRead } from '../slices/aiStatus';
import { requestCounted, requestRefunded } from '../slices/assistant';
import type { AppThunk } from '../types';
import { ask } from './ask';

/** The key goes from the keychain to the client, and into no action. */
const connect =
  (provider: AiProvider): AppThunk<Promise<AiClient | null>> =>
  async (_, getState, { services: { ai, keys } }) => {
    if (provider === 'builtin') {
      return ai.builtIn();
    }
    const key = await keys.get(provider).catch(() => null);
    const models = {
      ...DEFAULT_MODELS[provider],
      ...getState().assistant.models[provider],
    };
    return key === null ? null : ai.withKey(provider, key, models);
  };

/**
 * The one way out of the phone. It checks consent and the daily count, and
 * aborts the call as soon as consent is withdrawn.
 */
export const sendAi =
  <Kind extends AiKind>(
    request: AiRequest & { kind: Kind },
    controller: AbortController,
  ): AppThunk<Promise<AiResult<AiReply<Kind>>>> =>
  async (dispatch, getState, { services, flush, subscribe }) => {
    const at = selectAt(getState(), services.system.now());
    const block = selectAiBlock(getState(), at);
    if (block) {
      return { ok: false, failure: block };
    }

    const provider = getState().settings.aiProvider;
    const free = provider === 'builtin';
    const unsubscribe = subscribe(() => {
      if (!getState().settings.aiConsent) {
        controller.abort();
      }
    });
    let asked = false;
    try {
      if (free) {
        // Counted before anything is awaited, so that two taps cannot share the
        // last request, and stored before it leaves, so that a restart keeps it.
        dispatch(requestCounted(usageDate(at)));
        await flush();
      }
      const client = await dispatch(connect(provider));
      if (controller.signal.aborted) {
        throw new AiError('cancelled');
      }
      if (!client) {
        dispatch(readinessRead({ [provider]: false }));
        throw new AiError(free ? 'noService' : 'noKey');
      }
      asked = true;
      return {
        ok: true,
        value: await ask<Kind>(client, request, controller.signal),
      };
    } catch (error) {
      const failure = failureOf(error);
      if (free && (!asked || failure === 'unreachable')) {
        dispatch(requestRefunded(usageDate(at)));
      }
      return { ok: false, failure };
    } finally {
      unsubscribe();
    }
  };
