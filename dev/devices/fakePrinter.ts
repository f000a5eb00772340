import type { PrinterService } from '@/services/types';
import { create } from 'zustand';

import { type DecodedLine, decodeEscPos } from './decodeEscPos';

type FakePrinterState = {
  isOffline: boolean;
  hasBeenUsed: boolean;
  pages: DecodedLine[][];
  drawerKickCount: number;
};

export const useFakePrinterStore = create<FakePrinterState>(() => ({
  isOffline: false,
  hasBeenUsed: false,
  pages: [],
  drawerKickCount: 0,
}));

/** Stands in for every receipt printer, whatever its address, and connects to nothing. */
export const fakePrinter: PrinterService = {
  async getStatus() {
    useFakePrinterStore.setState({ hasBeenUsed: true });
    return useFakePrinterStore.getState().isOffline ? 'offline' : 'ready';
  },

  async printBytes(bytes) {
    const { isOffline, pages, drawerKickCount } = useFakePrinterStore.getState();
    if (isOffline) throw new Error('fake printer has isOffline=true');
    const job = decodeEscPos(bytes);
    useFakePrinterStore.setState({
      pages: [...pages, ...job.pages],
      drawerKickCount: drawerKickCount + Number(job.opensDrawer),
    });
  },
};
