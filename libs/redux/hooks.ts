import { useDispatch, useSelector } from 'react-redux';
import type { Settings } from '../common/models/settings';
import type { RootState } from './root';
import { settingsChanged } from './slices/settings';
import type { AppDispatch } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** One setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const dispatch = useAppDispatch();
  const set = (value: Settings[Key]) => {
    dispatch(settingsChanged({ [key]: value }));
  };
  return [useAppSelector(state => state.settings[key]), set] as const;
}
