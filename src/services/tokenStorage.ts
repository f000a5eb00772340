import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const KEY = 'gatehouse.token';

export const tokenStorage: TokenStorage = {
  loadToken: () => SecureStore.getItemAsync(KEY),
  saveToken: (token) => SecureStore.setItemAsync(KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(KEY),
};
