import type { TokenStorage } from './types';

const KEY = 'gatehouse.token';

/** Browsers have no keychain; local storage is private to the app's origin. */
export const tokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(KEY),
  saveToken: async (token) => localStorage.setItem(KEY, token),
  deleteToken: async () => localStorage.removeItem(KEY),
};
