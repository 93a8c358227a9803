import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiProvider } from '../../common/models/settings';
import { dataErased } from '../actions';

/** Whether each provider has its key or, if built in, its address. */
type Readiness = Record<AiProvider, boolean>;

const initialState: { online: boolean; ready: Readiness } = {
  online: true,
  ready: { builtin: true, openai: false, gemini: false },
};

export const aiStatusSlice = createSlice({
  name: 'aiStatus',
  initialState,
  reducers: {
    connectionChanged(status, { payload }: PayloadAction<boolean>) {
      status.online = payload;
    },
    readinessRead({ ready }, { payload }: PayloadAction<Partial<Readiness>>) {
      Object.assign(ready, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(dataErased, ({ ready }) => {
      ready.openai = false;
      ready.gemini = false;
    }),
});

export const { connectionChanged, readinessRead } = aiStatusSlice.actions;
