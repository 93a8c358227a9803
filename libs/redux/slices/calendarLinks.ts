import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type CalendarLink,
  calendarLinksSchema,
} from '../../common/models/calendarLinks';

/** A restore and "Delete all data" leave it alone: it says what to remove. */
export const calendarLinksSlice = createSlice({
  name: 'calendarLinks',
  initialState: calendarLinksSchema.parse({}),
  reducers: {
    entryLinked(
      { byEvent },
      { payload }: PayloadAction<{ eventId: string; link: CalendarLink }>,
    ) {
      byEvent[payload.eventId] = payload.link;
    },
    entryUnlinked({ byEvent }, { payload: eventId }: PayloadAction<string>) {
      delete byEvent[eventId];
    },
  },
});

export const { entryLinked, entryUnlinked } = calendarLinksSlice.actions;
