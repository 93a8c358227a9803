import { createSlice } from '@reduxjs/toolkit';
import type { Region } from '../../common/services/system';
import { woke } from '../actions';

interface Device extends Region {
  /** Grows with each waking, for work that must be done again on every one. */
  wakings: number;
}

const initialState: Device = {
  zone: 'UTC',
  uses24Hour: true,
  languageTags: [],
  wakings: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(woke, (device, { payload }) => ({
      ...payload.region,
      wakings: device.wakings + 1,
    })),
});
