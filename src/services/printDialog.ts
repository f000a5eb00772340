import { printAsync } from 'expo-print';

import type { PrintDialog } from './types';

export const printDialog: PrintDialog = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
