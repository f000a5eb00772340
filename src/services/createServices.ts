import { randomUUID } from 'expo-crypto';

import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStorage,
    generateId: randomUUID,
  };
}
