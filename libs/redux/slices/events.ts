import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CountdownEvent } from '../../common/models/event';
import { nextStamp } from '../../core/events/stamp';
import { dataErased, dataRestored } from '../actions';
import { categoryDeleted } from './categories';

type Events = CountdownEvent[];

type CalendarLinks = Record<
  string,
  Partial<Pick<CountdownEvent, 'addToDeviceCalendar' | 'deviceCalendarEventId'>>
>;

/**
 * A reducer on the plain array. Immer would otherwise wrap each event that is
 * read in a proxy, and walk every event of a result that is not yet frozen.
 */
const plain =
  <Payload>(change: (events: Events, payload: Payload) => Events) =>
  (draft: Events, { payload }: PayloadAction<Payload>) =>
    freeze(change(original(draft) ?? draft, payload));

/** An unchanged event keeps its identity, which the caches rely on. */
export const eventsSlice = createSlice({
  name: 'events',
  initialState: [] as Events,
  reducers: {
    eventsAdded: plain((events, added: Events) => events.concat(added)),
    eventChanged: plain((events, changed: CountdownEvent) => {
      const result = [...events];
      const index = result.findIndex(({ id }) => id === changed.id);
      if (index >= 0) {
        result[index] = changed;
      }
      return result;
    }),
    eventDeleted: plain((events, id: string) =>
      events.filter(event => event.id !== id),
    ),
    /** Bookkeeping by event id, which leaves `updatedAt` alone. */
    calendarLinksSet: plain((events, links: CalendarLinks) =>
      events.map(event =>
        links[event.id] ? { ...event, ...links[event.id] } : event,
      ),
    ),
  },
  extraReducers: builder =>
    builder
      .addCase(
        categoryDeleted,
        plain((events, { id, now }) =>
          events.map(event =>
            event.categoryId === id
              ? { ...event, categoryId: null, updatedAt: nextStamp(event, now) }
              : event,
          ),
        ),
      )
      .addCase(
        dataRestored,
        plain((_, restored) => restored.events),
      )
      .addCase(dataErased, () => []),
});

export const { eventsAdded, eventChanged, eventDeleted, calendarLinksSet } =
  eventsSlice.actions;
