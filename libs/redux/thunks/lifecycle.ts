import { woke } from '../actions';
import type { AppThunk } from '../types';

/** Reads the clock and the region again, which makes every listener due. */
export const wake =
  ({ inFront }: { inFront: boolean }): AppThunk =>
  (dispatch, _, { services: { system } }) => {
    dispatch(woke({ now: system.now(), region: system.region(), inFront }));
  };

/** Resolves when the load under way ends, to whether the data is usable. */
export const whenLoaded =
  (): AppThunk<Promise<boolean>> =>
  (_, __, { persistence }) =>
    persistence.whenLoaded();

/** Finishes all pending work, before the system may stop the app. */
export const finishWork =
  (): AppThunk<Promise<void>> =>
  async (_, __, { flush, settle }) => {
    await Promise.all([flush(), settle()]);
    await flush();
  };

/** For a return to the app, by when space may be free or a fault have passed. */
export const retryStorage =
  (): AppThunk =>
  (_, getState, { persistence }) => {
    const { problem, writeFailed } = getState().storage;
    if (problem === 'unreadable') {
      persistence.reload();
    } else if (writeFailed) {
      persistence.flush();
    }
  };
