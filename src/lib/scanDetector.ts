// The gap that separates manual input from a scan, whose characters are milliseconds apart.
export const PAUSE_MS = 300;
const MIN_BARCODE_LENGTH = 5;

export type ScanDetector = {
  recordText(text: string, nowMs: number): void;
  /** Splits the recorded text into what a person typed and the barcode that follows it, if any. */
  splitText(): { typedText: string; barcode: string | null };
};

/** Recognizes a keyboard-mode scanner that types into a focused text input. */
export function createScanDetector(): ScanDetector {
  let currentText = '';
  let textBeforePause = '';
  let changedAtMs = -Infinity;
  return {
    recordText: (text, nowMs) => {
      if (nowMs - changedAtMs >= PAUSE_MS) textBeforePause = currentText;
      if (!text.startsWith(textBeforePause)) textBeforePause = '';
      currentText = text;
      changedAtMs = nowMs;
    },
    splitText: () => {
      const barcode = currentText.slice(textBeforePause.length).trim();
      return barcode.length >= MIN_BARCODE_LENGTH
        ? { typedText: textBeforePause, barcode }
        : { typedText: currentText, barcode: null };
    },
  };
}
