import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../common/services/services';
import type { Persistence } from './persistence/persistence';
import type { RootState } from './root';

/** What every thunk is handed. One store has one. */
export interface Extra {
  services: Services;
  persistence: Persistence;
  /** Calls back at once after each action. */
  subscribe(listener: () => void): () => void;
  /** Writes what has changed. Resolves to whether all of it is now stored. */
  flush(): Promise<boolean>;
  /** Runs the listeners that are due, and resolves when all are idle. */
  settle(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Extra,
  UnknownAction
>;

/** Keeps something outside the store in step with it. */
export interface Listener {
  /** It runs after any of these changes, once the stored data has loaded. */
  inputs(state: RootState): unknown[];
  /** Never overlaps itself. A run that rejects is repeated on the next waking. */
  run: AppThunk<Promise<void> | void>;
}
