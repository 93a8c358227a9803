import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Settings, settingsSchema } from '../../common/models/settings';
import { dataErased, dataRestored } from '../actions';

const initialState = settingsSchema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataRestored, (settings, { payload }) => {
        Object.assign(settings, payload.preferences);
      })
      .addCase(dataErased, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;
