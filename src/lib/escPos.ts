import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import type { PrintBlock, Printout } from './printout';

const FEED_LINE_COUNT = 4;
const WINDOWS_1252_CHARACTER = /[ -~¡-ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/;

function replaceCharacter(character: string): string {
  if (WINDOWS_1252_CHARACTER.test(character)) return character;
  if (/[\s\p{Cc}]/u.test(character)) return ' ';
  if (/[−\p{Pd}]/u.test(character)) return '-';
  const [baseLetter = ''] = character.normalize('NFD');
  return WINDOWS_1252_CHARACTER.test(baseLetter) ? baseLetter : '?';
}

/**
 * Maps `text` to the printable characters of Windows-1252. The encoder passes control characters
 * through, and the printer would execute them as commands.
 */
function sanitizeText(text: string): string {
  return Array.from(text.normalize('NFC'), replaceCharacter).join('');
}

function encodeRow(encoder: ReceiptPrinterEncoder, label: string, value: string): void {
  const valueWidth = Math.min(Math.max(value.length, 1), encoder.columns / 2);
  encoder.table(
    [
      { width: encoder.columns - valueWidth - 1, marginRight: 1 },
      { width: valueWidth, align: 'right' },
    ],
    [[label, value]],
  );
}

function encodeBlock(encoder: ReceiptPrinterEncoder, block: PrintBlock): void {
  switch (block.kind) {
    case 'text':
      encoder
        .align(block.isCentered ? 'center' : 'left')
        .bold(block.style !== 'normal')
        .height(block.style === 'title' ? 2 : 1)
        .line(sanitizeText(block.text))
        .height(1)
        .bold(false)
        .align('left');
      break;
    case 'row':
      encoder.bold(block.isBold);
      encodeRow(encoder, sanitizeText(block.label), sanitizeText(block.value));
      encoder.bold(false);
      break;
    case 'rule':
      encoder.line('-'.repeat(encoder.columns));
      break;
    case 'qr':
      // The blank line is the code's quiet zone.
      encoder
        .newline()
        .align('center')
        .qrcode(sanitizeText(block.value), { size: 8 })
        .align('left');
  }
}

function createEncoder(paperWidthMm?: number): ReceiptPrinterEncoder {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: paperWidthMm === 58 ? 32 : 48,
    newline: '\n',
    feedBeforeCut: FEED_LINE_COUNT,
  });
  // One code page that covers French and the euro sign, and that nearly every printer has.
  return encoder.initialize().codepage('windows1252');
}

export function encodePrintout(printout: Printout, paperWidthMm: number): Uint8Array {
  const encoder = createEncoder(paperWidthMm);
  for (const page of printout.pages) {
    for (const block of page) encodeBlock(encoder, block);
    encoder.cut('partial');
  }
  return encoder.encode();
}

/** ESC p: a pulse of 100 ms on pin 2. It has no line feed, so no paper comes out. */
export const DRAWER_KICK_COMMAND = Uint8Array.of(0x1b, 0x70, 0, 50, 250);
