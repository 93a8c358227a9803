import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  AlarmState,
  NotificationPermission,
} from '../../common/services/reminders';
import { woke } from '../actions';

interface Permissions extends AlarmState {
  /** Null until the phone has been read. */
  notifications: NotificationPermission | null;
  /** Why the phone's calendar is out of step, when it is. */
  calendarProblem: 'denied' | 'failed' | null;
  /** Alarms and entries can vanish unannounced, so each opening doubts them. */
  alarmsInDoubt: boolean;
  entriesInDoubt: boolean;
}

const initialState: Permissions = {
  notifications: null,
  exactAlarms: true,
  batteryRestricted: false,
  calendarProblem: null,
  alarmsInDoubt: true,
  entriesInDoubt: true,
};

/** What the phone was last seen to allow and to hold. */
export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsRead(state, { payload }: PayloadAction<Partial<Permissions>>) {
      Object.assign(state, payload);
    },
    alarmsChecked(state) {
      state.alarmsInDoubt = false;
    },
    entriesChecked(state) {
      state.entriesInDoubt = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(woke, (state, { payload: { inFront } }) => {
      state.alarmsInDoubt ||= inFront;
      state.entriesInDoubt ||= inFront;
    }),
});

export const { permissionsRead, alarmsChecked, entriesChecked } =
  permissionsSlice.actions;
