import type { PrintDialog } from './types';

const FRAME_ID = 'print-frame';

/** expo-print prints the current page on the web, so this prints from a hidden frame. */
export const printDialog: PrintDialog = {
  async printHtml(html) {
    // The frame stays until the next job: some browsers return from print() before they read it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
