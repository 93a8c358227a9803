import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { dataErased } from '../actions';

/** Photos that work in progress needs. A name is listed once for each hold. */
export const heldPhotosSlice = createSlice({
  name: 'heldPhotos',
  initialState: [] as string[],
  reducers: {
    photosHeld: (draft, { payload }: PayloadAction<string[]>) =>
      (original(draft) ?? draft).concat(payload),
    photosReleased(draft, { payload }: PayloadAction<string[]>) {
      const releases = new Map<string, number>();
      for (const name of payload) {
        releases.set(name, (releases.get(name) ?? 0) + 1);
      }
      return (original(draft) ?? draft).filter(name => {
        const left = releases.get(name) ?? 0;
        releases.set(name, left - 1);
        return left <= 0;
      });
    },
  },
  extraReducers: builder => builder.addCase(dataErased, () => []),
});

export const { photosHeld, photosReleased } = heldPhotosSlice.actions;
