import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../ports/secure-storage';

/** Background tasks run while the phone is locked, when the default keychain class is unreadable. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
