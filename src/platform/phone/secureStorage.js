import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'session.tokens';
// A refresh may finish while the phone is locked, and a secret must not move to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may hold letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export const tokenStorage = {
  usesCookie: false,
  loadTokens: async () => JSON.parse(await secureStorage.getItem(TOKENS_KEY)) ?? {},
  saveTokens: (tokens) => secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => secureStorage.removeItem(TOKENS_KEY),
};
