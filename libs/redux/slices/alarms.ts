import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { alarmsSchema, type Ring } from '../../common/models/alarms';
import { snoozeId } from '../../core/reminders/ids';
import { dataErased } from '../actions';

const initialState = alarmsSchema.parse({});

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    notificationsRequested(alarms) {
      alarms.permissionAsked = true;
    },
    snoozeAdded(alarms, { payload: snooze }: PayloadAction<Ring>) {
      alarms.snoozes = alarms.snoozes
        .filter(ring => snoozeId(ring) !== snoozeId(snooze))
        .concat(snooze);
    },
    snoozesKept(alarms, { payload: snoozes }: PayloadAction<Ring[]>) {
      alarms.snoozes = snoozes;
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => initialState),
});

export const { notificationsRequested, snoozeAdded, snoozesKept } =
  alarmsSlice.actions;
