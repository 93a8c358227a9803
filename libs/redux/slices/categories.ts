import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Category,
  DEFAULT_CATEGORIES,
} from '../../common/models/category';
import { dataErased, dataRestored } from '../actions';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: DEFAULT_CATEGORIES,
  reducers: {
    categorySaved(categories, { payload }: PayloadAction<Category>) {
      const index = categories.findIndex(({ id }) => id === payload.id);
      categories[index < 0 ? categories.length : index] = payload;
    },
    categoryDeleted: (
      categories,
      { payload }: PayloadAction<{ id: string; now: number }>,
    ) => categories.filter(({ id }) => id !== payload.id),
  },
  extraReducers: builder =>
    builder
      .addCase(dataRestored, (_, { payload }) => payload.categories)
      .addCase(dataErased, () => DEFAULT_CATEGORIES),
});

export const { categorySaved, categoryDeleted } = categoriesSlice.actions;
