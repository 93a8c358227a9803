import { dataRestored } from '../actions';
import type { RootState } from '../root';
import type { AppThunk } from '../types';

type Restored = Parameters<typeof dataRestored>[0];

/**
 * All or nothing: resolves to false with the state and storage as they were.
 * `outcomeFor` must be pure, as it is asked again if the state changes meanwhile.
 */
export const restoreData =
  (outcomeFor: (state: RootState) => Restored): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.commit(state => dataRestored(outcomeFor(state)));
