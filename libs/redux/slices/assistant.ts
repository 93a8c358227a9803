import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  AI_LIMITS,
  assistantSchema,
  type ChatMessage,
  type KeyedProvider,
  type ModelJob,
} from '../../common/models/assistant';
import { usageDate } from '../../core/ai/gate';
import { dataErased, woke } from '../actions';

interface ModelChoice {
  provider: KeyedProvider;
  job: ModelJob;
  /** Null goes back to the default. */
  id: string | null;
}

const initialState = assistantSchema.parse({});

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    requestCounted(assistant, { payload: date }: PayloadAction<string>) {
      const { usage } = assistant;
      assistant.usage = {
        date,
        count: usage?.date === date ? usage.count + 1 : 1,
      };
    },
    requestRefunded({ usage }, { payload: date }: PayloadAction<string>) {
      if (usage?.date === date && usage.count > 0) {
        usage.count -= 1;
      }
    },
    chatExtended(assistant, { payload }: PayloadAction<ChatMessage[]>) {
      assistant.chat = [...assistant.chat, ...payload].slice(
        -AI_LIMITS.chatMessages,
      );
    },
    chatCleared(assistant) {
      assistant.chat = [];
    },
    modelChosen({ models }, { payload }: PayloadAction<ModelChoice>) {
      const { provider, job, id } = payload;
      if (id === null) {
        delete models[provider]?.[job];
      } else {
        models[provider] = { ...models[provider], [job]: id };
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(woke, (assistant, { payload: { now, region } }) => {
        if (
          assistant.usage &&
          assistant.usage.date !== usageDate({ now, zone: region.zone })
        ) {
          assistant.usage = null;
        }
      })
      // Deleting everything must not hand out another day's free requests.
      .addCase(dataErased, ({ usage }) => ({ ...initialState, usage })),
});

export const {
  requestCounted,
  requestRefunded,
  chatExtended,
  chatCleared,
  modelChosen,
} = assistantSlice.actions;
