import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../common/limits';
import type { AiResult } from '../../common/models/aiReply';
import type { AiRequest } from '../../common/models/aiRequest';
import { AI_LIMITS } from '../../common/models/assistant';
import type { EventPrefill } from '../../common/models/event';
import { type DateIssue, readDraft } from '../../core/ai/draft';
import { isUnreadable } from '../../core/ai/error';
import { recentTurns } from '../../core/ai/payload';
import { clip } from '../../core/text/clip';
import { newCachePath } from '../ai/cache';
import { sendAi } from '../ai/gate';
import { removeQuietly } from '../removeQuietly';
import { selectAt } from '../selectors/context';
import { chatExtended } from '../slices/assistant';
import type { AppThunk } from '../types';
import { changeEvent } from './events';
import { releasePhotos, storePhoto } from './photos';

/** Sends a request that the user has seen, and makes use of the reply. */
export type Sender<Request, Value> = (
  request: Request,
  controller: AbortController,
) => AppThunk<Promise<AiResult<Value>>>;

export interface Drafted {
  prefill: EventPrefill;
  issue: DateIssue | { problem: 'unreadable' } | null;
}

const succeed = <Value>(value: Value): AiResult<Value> => ({ ok: true, value });

/** Gives the editor's values, and saves nothing. */
export const sendDraft: Sender<AiRequest<'draft'>, Drafted> =
  (request, controller) =>
  async (dispatch, getState, { services }) => {
    const result = await dispatch(sendAi<'draft'>(request, controller));
    const typed = 'text' in request.source ? request.source.text : '';
    if (!result.ok) {
      return isUnreadable(result.failure)
        ? succeed({
            prefill: { notes: typed },
            issue: { problem: 'unreadable' },
          })
        : result;
    }
    const state = getState();
    const at = selectAt(state, services.system.now());
    const { prefill, issue } = readDraft(result.value, state.categories, at);
    // Without its date, the sentence is still needed.
    const notes = (issue && typed) || prefill.notes;
    return succeed({ prefill: { ...prefill, notes }, issue });
  };

/** The question joins the chat together with its answer. */
export const sendChat: Sender<AiRequest<'chat'>, string> =
  (request, controller) =>
  async (dispatch, getState, { services }) => {
    const withNotes =
      request.events.some(event => event.notes) ||
      request.history.length >
        recentTurns(getState().assistant.chat, false).length;
    const result = await dispatch(sendAi<'chat'>(request, controller));
    if (!result.ok) {
      return result;
    }
    const answer = clip(result.value.answer, AI_LIMITS.answer);
    const both = {
      createdAt: new Date(services.system.now()).toISOString(),
      withNotes,
    };
    dispatch(
      chatExtended([
        { ...both, id: uuid(), role: 'user', text: request.question },
        { ...both, id: uuid(), role: 'assistant', text: answer },
      ]),
    );
    return succeed(answer);
  };

export const sendReminderMessage: Sender<AiRequest<'reminder'>, string> =
  (request, controller) => async dispatch => {
    const result = await dispatch(sendAi<'reminder'>(request, controller));
    return result.ok
      ? succeed(clip(result.value.message, LIMITS.reminderMessage))
      : result;
  };

export const sendGiftIdeas: Sender<AiRequest<'gifts'>, string[]> =
  (request, controller) => async dispatch => {
    const result = await dispatch(sendAi<'gifts'>(request, controller));
    if (!result.ok) {
      return result;
    }
    const ideas = result.value.ideas.map(idea =>
      clip(idea, LIMITS.checklistText),
    );
    return succeed([...new Set(ideas)].slice(0, AI_LIMITS.giftIdeas));
  };

/** Gives the name of a stored photo, which is held. */
export const sendBackground: Sender<AiRequest<'background'>, string> =
  (request, controller) =>
  async (dispatch, _, { services: { files } }) => {
    const result = await dispatch(sendAi<'background'>(request, controller));
    if (!result.ok) {
      return result;
    }
    const { base64, mimeType } = result.value;
    let path: string | undefined;
    try {
      path = await newCachePath(files, mimeType.replace('image/', ''));
      await files.write(path, base64, 'base64');
      const name = await dispatch(storePhoto(files.uriOf(path)));
      if (!controller.signal.aborted) {
        return succeed(name);
      }
      dispatch(releasePhotos([name]));
      return { ok: false, failure: 'cancelled' };
    } catch {
      return { ok: false, failure: 'invalid' };
    } finally {
      if (path) {
        removeQuietly(files, path);
      }
    }
  };

export const addGiftIdeas = (eventId: string, ideas: string[]) =>
  changeEvent(eventId, ({ checklist }) => {
    const next = (checklist.at(-1)?.position ?? -1) + 1;
    const added = ideas
      .filter(idea => !checklist.some(({ text }) => text === idea))
      .map((text, index) => ({
        id: uuid(),
        eventId,
        text,
        done: false,
        position: next + index,
      }));
    return { checklist: [...checklist, ...added] };
  });
