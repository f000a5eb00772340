import { randomUUID } from 'expo-crypto';

import { fileSharing } from './fileSharing';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStorage,
    fileSharing,
    generateId: randomUUID,
  };
}
