import {
  KEYED_PROVIDERS,
  type KeyedProvider,
} from '../../common/models/assistant';
import type { Unsubscribe } from '../../common/services/system';
import { aiCacheDir } from '../ai/cache';
import { removeQuietly } from '../removeQuietly';
import { connectionChanged, readinessRead } from '../slices/aiStatus';
import type { AppThunk } from '../types';

const readReadiness =
  (): AppThunk =>
  (dispatch, _, { services: { ai, keys } }) => {
    dispatch(readinessRead({ builtin: ai.builtIn() !== null }));
    KEYED_PROVIDERS.forEach(async provider => {
      // A locked keychain refuses, and is asked again on the next resume.
      const held = await keys.has(provider).catch(() => false);
      dispatch(readinessRead({ [provider]: held }));
    });
  };

/** Follows the connection and the keychain. It sends nothing. */
export const watchAi =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _, { services: { files, network, system } }) => {
    // A run that was killed may have left a recording behind.
    removeQuietly(files, aiCacheDir(files));
    dispatch(readReadiness());
    const stops = [
      network.watch(online => dispatch(connectionChanged(online))),
      system.onResume(() => dispatch(readReadiness())),
    ];
    return () => stops.forEach(stop => stop());
  };

/** Null removes the key. Resolves to whether the keychain took the change. */
export const setOwnKey =
  (provider: KeyedProvider, key: string | null): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { services: { keys } }) => {
    try {
      await (key === null ? keys.remove(provider) : keys.set(provider, key));
    } catch {
      return false;
    }
    dispatch(readinessRead({ [provider]: key !== null }));
    return true;
  };
