import type { RootState } from '../root';

export const selectEvent = (state: RootState, id: string | undefined) =>
  state.events.find(event => event.id === id);

export const selectCategory = (state: RootState, id: string | null) =>
  state.categories.find(category => category.id === id);
