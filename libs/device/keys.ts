import {
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {
  KEYED_PROVIDERS,
  type KeyedProvider,
} from '../common/models/assistant';
import type { KeyVault } from '../common/services/ai';

const slot = (provider: KeyedProvider) => ({
  service: `app.daymoon.ai.${provider}`,
});

async function remove(provider: KeyedProvider) {
  await resetGenericPassword(slot(provider));
}

export const createKeyVault = (): KeyVault => ({
  has: provider => hasGenericPassword(slot(provider)),
  async get(provider) {
    const entry = await getGenericPassword(slot(provider));
    return entry ? entry.password : null;
  },
  async set(provider, key) {
    const saved = await setGenericPassword(provider, key, {
      ...slot(provider),
      // The default class would follow a phone backup to another device.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not store the key.');
    }
  },
  remove,
  async clear() {
    await Promise.all(KEYED_PROVIDERS.map(remove));
  },
});
