import type { SecureStorage } from '../../src/shared/services';

export function createMemorySecureStorage(items: Map<string, string> = new Map()): SecureStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
    deleteAllItems: async () => items.clear(),
  };
}
