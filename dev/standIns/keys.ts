import { KEYED_PROVIDERS } from '../../libs/common/models/assistant';
import type { KeyVault } from '../../libs/common/services/ai';

/** The part of the browser's `sessionStorage` that is used. */
interface Shelf {
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
  removeItem(name: string): void;
}

function memoryShelf(): Shelf {
  const items = new Map<string, string>();
  return {
    getItem: name => items.get(name) ?? null,
    setItem: (name, value) => items.set(name, value),
    removeItem: name => items.delete(name),
  };
}

const slot = (provider: string) => `keychain.${provider}`;

export const createKeysStandIn = (shelf = memoryShelf()): KeyVault => ({
  has: async provider => shelf.getItem(slot(provider)) !== null,
  get: async provider => shelf.getItem(slot(provider)),
  set: async (provider, key) => shelf.setItem(slot(provider), key),
  remove: async provider => shelf.removeItem(slot(provider)),
  clear: async () =>
    KEYED_PROVIDERS.forEach(provider => shelf.removeItem(slot(provider))),
});
