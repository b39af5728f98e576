import type { SecureStorage } from '@business-travel/mobile/src/ports/secure-storage';

export function createSecureStorage(storage: Pick<Storage, 'getItem' | 'setItem'>): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
  };
}
