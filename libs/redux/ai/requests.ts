import type {
  AiRequest,
  Dated,
  DraftSource,
} from '../../common/models/aiRequest';
import type { EventRecord } from '../../common/models/event';
import {
  describeToday,
  recentTurns,
  summarise,
  summariseNearest,
  type SummaryOptions,
} from '../../core/ai/payload';
import type { RootState } from '../root';
import { selectAt, selectLocale } from '../selectors/context';
import { selectCategory } from '../selectors/events';
import type { AppThunk } from '../types';

const dated = (state: RootState, now: number): Dated => ({
  language: selectLocale(state).code,
  today: describeToday(selectAt(state, now)),
});

const summaryOptions = (
  state: RootState,
  now: number,
  withNotes: boolean,
): SummaryOptions => ({
  at: selectAt(state, now),
  withNotes,
  categoryName(id) {
    const category = selectCategory(state, id);
    return category ? selectLocale(state).categoryName(category) : null;
  },
});

export const draftRequest =
  (source: DraftSource): AppThunk<AiRequest<'draft'>> =>
  (_, getState, { services }) => ({
    kind: 'draft',
    source,
    ...dated(getState(), services.system.now()),
  });

export const chatRequest =
  (question: string, withNotes: boolean): AppThunk<AiRequest<'chat'>> =>
  (_, getState, { services }) => {
    const state = getState();
    const now = services.system.now();
    return {
      kind: 'chat',
      question,
      events: summariseNearest(
        state.events,
        summaryOptions(state, now, withNotes),
      ),
      history: recentTurns(state.assistant.chat, withNotes),
      ...dated(state, now),
    };
  };

export const eventRequest =
  <Kind extends 'reminder' | 'gifts'>(
    kind: Kind,
    event: EventRecord,
    withNotes: boolean,
  ): AppThunk<Omit<AiRequest<'gifts'>, 'kind'> & { kind: Kind }> =>
  (_, getState, { services }) => ({
    kind,
    event: summarise(
      event,
      summaryOptions(getState(), services.system.now(), withNotes),
    ),
    language: selectLocale(getState()).code,
  });

export const backgroundRequest =
  (prompt: string): AppThunk<AiRequest<'background'>> =>
  () => ({ kind: 'background', prompt });
