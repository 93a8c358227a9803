import { createSlice } from '@reduxjs/toolkit';
import type { SetAside } from '../../common/models/setAside';
import { dataErased } from '../actions';

export const setAsideSlice = createSlice({
  name: 'setAside',
  initialState: [] as SetAside[],
  reducers: {
    setAsideDismissed(records) {
      for (const record of records) {
        record.dismissed = true;
      }
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => []),
});

export const { setAsideDismissed } = setAsideSlice.actions;
