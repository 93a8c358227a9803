import { woke } from '../actions';
import type { AppThunk } from '../types';

/** Reads the clock and the region again, which makes every listener due. */
export const wake =
  ({ inFront }: { inFront: boolean }): AppThunk =>
  (dispatch, getState, { services: { system }, persistence }) => {
    dispatch(woke({ now: system.now(), region: system.region(), inFront }));
    // The load replaces whatever the stored slices made of this visit.
    if (inFront && getState().storage.status !== 'ready') {
      persistence.ready.then(() => dispatch(wake({ inFront })));
    }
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
