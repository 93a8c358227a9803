import type { AppThunk } from '../types';
import { wake } from './lifecycle';

/** Asks the user where they have not been asked. Never rejects. */
export const requestCalendarAccess =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { services }) => {
    const granted = await services.calendar
      .requestPermission()
      .catch(() => false);
    dispatch(wake({ inFront: true }));
    return granted;
  };
