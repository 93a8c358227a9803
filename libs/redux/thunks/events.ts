import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../common/limits';
import type {
  ChecklistItem,
  CountdownEvent,
  EventPrefill,
} from '../../common/models/event';
import { copyEvent, createEvent } from '../../core/events/create';
import { defaultSchedule, type EditedFields } from '../../core/events/form';
import { nextStamp } from '../../core/events/stamp';
import { selectAt } from '../selectors/context';
import { selectEvent } from '../selectors/events';
import { eventChanged, eventDeleted, eventsAdded } from '../slices/events';
import type { AppThunk } from '../types';

/**
 * `unstored` means that the change is shown but its write failed: the storage
 * banner says so, and the write is tried again.
 */
export type SaveResult = 'stored' | 'unstored';

const store =
  (): AppThunk<Promise<SaveResult>> =>
  async (_, __, { flush }) =>
    (await flush()) ? 'stored' : 'unstored';

/** Adds all of the events, or none where they would pass the limit. */
export const addEvents =
  (events: CountdownEvent[]): AppThunk<Promise<SaveResult | 'tooMany'>> =>
  async (dispatch, getState) => {
    if (getState().events.length + events.length > LIMITS.events) {
      return 'tooMany';
    }
    dispatch(eventsAdded(events));
    return dispatch(store());
  };

/** Applies a change that the user made, and moves `updatedAt` on. */
export const changeEvent =
  (
    id: string,
    change: (event: CountdownEvent) => Partial<CountdownEvent>,
  ): AppThunk<Promise<SaveResult>> =>
  (dispatch, getState, { services }) => {
    const event = selectEvent(getState(), id);
    if (event) {
      const updatedAt = nextStamp(event, services.system.now());
      dispatch(eventChanged({ ...event, ...change(event), updatedAt }));
    }
    return dispatch(store());
  };

export const deleteEvent =
  (id: string): AppThunk<Promise<SaveResult>> =>
  dispatch => {
    dispatch(eventDeleted(id));
    return dispatch(store());
  };

/** The event with this id, or a new one that is not yet stored. */
export const eventToEdit =
  (id?: string, prefill?: EventPrefill): AppThunk<CountdownEvent> =>
  (_, getState, { services }) => {
    const state = getState();
    const at = selectAt(state, services.system.now());
    const calendar = prefill?.startAt
      ? 'gregorian'
      : state.settings.defaultCalendar;
    return (
      selectEvent(state, id) ??
      createEvent(
        { id: uuid(), title: '', ...defaultSchedule(calendar, at), ...prefill },
        at.now,
      )
    );
  };

/** Stores what the editor holds, as a change or as a new event. */
export const saveEvent =
  (fields: EditedFields): AppThunk<Promise<SaveResult | 'tooMany'>> =>
  (dispatch, getState, { services }) =>
    selectEvent(getState(), fields.id)
      ? dispatch(changeEvent(fields.id, () => fields))
      : dispatch(addEvents([createEvent(fields, services.system.now())]));

/** Resolves to the copy's id, or to null at the limit of events. */
export const duplicateEvent =
  (event: CountdownEvent): AppThunk<Promise<string | null>> =>
  async (dispatch, _, { services }) => {
    const copy = copyEvent(event, services.system.now(), uuid);
    return (await dispatch(addEvents([copy]))) === 'tooMany' ? null : copy.id;
  };

export const tickChecklistItem = (
  { id, eventId }: ChecklistItem,
  done: boolean,
) =>
  changeEvent(eventId, ({ checklist }) => ({
    checklist: checklist.map(item =>
      item.id === id ? { ...item, done } : item,
    ),
  }));
