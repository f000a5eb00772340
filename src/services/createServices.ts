import { randomUUID } from 'expo-crypto';

import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { createNetworkPrinter } from './networkPrinter';
import { printDialog } from './printDialog';
import { standaloneTerminal } from './standaloneTerminal';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    filePicker,
    tokenStorage,
    fileSharing,
    paymentTerminal: standaloneTerminal,
    createNetworkPrinter,
    printDialog,
    generateId: randomUUID,
  };
}
