import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import type { LoadProblem } from '../persistence/LoadError';

interface StorageState {
  /** A slow load counts as failed, and turns ready if it ends well after all. */
  status: 'loading' | 'ready' | 'failed';
  problem: LoadProblem | null;
  /** Some of what is shown is not stored yet. */
  writeFailed: boolean;
}

const initialState: StorageState = {
  status: 'loading',
  problem: null,
  writeFailed: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadFailed(storage, { payload }: PayloadAction<LoadProblem>) {
      storage.status = 'failed';
      storage.problem = payload;
    },
    writeEnded(storage, { payload }: PayloadAction<{ stored: boolean }>) {
      storage.writeFailed = !payload.stored;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, storage => {
      storage.status = 'ready';
      storage.problem = null;
    }),
});

export const { loadFailed, writeEnded } = storageSlice.actions;
