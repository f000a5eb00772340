/** What a printer would put on paper, and whether it would open the cash drawer. */
export type DecodedJob = { pages: DecodedLine[][]; opensDrawer: boolean };
export type DecodedLine = { text: string; isBold: boolean; isTall: boolean; isQrCode: boolean };

const ESC = '\x1b';
const FS = '\x1c';
const GS = '\x1d';
/** Windows-1252 from 0x80 to 0x9f; its other bytes equal their code points. */
const HIGH_CHARACTERS = '€?‚ƒ„…†‡ˆ‰Š‹Œ?Ž??‘’“”•–—˜™š›œ?žŸ';

const ARGUMENT_COUNTS: Record<string, number> = {
  [`${ESC}@`]: 0,
  [`${ESC}E`]: 1,
  [`${ESC}M`]: 1,
  [`${ESC}a`]: 1,
  [`${ESC}p`]: 3,
  [`${ESC}t`]: 1,
  [`${FS}.`]: 0,
  [`${GS}!`]: 1,
  [`${GS}V`]: 1,
};

/** Interprets the ESC/POS commands that the app sends, and throws on any other. */
export function decodeEscPos(bytes: Uint8Array): DecodedJob {
  const pages: DecodedLine[][] = [];
  const style = { isBold: false, isTall: false };
  let lines: DecodedLine[] = [];
  let line = { text: '', ...style, isQrCode: false };
  let opensDrawer = false;

  for (let index = 0; index < bytes.length; index += 1) {
    const [byte = 0, secondByte = 0, argument = 0] = bytes.subarray(index);
    const command = String.fromCharCode(byte, secondByte);
    if (byte >= 0x20) {
      const character = HIGH_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte);
      line = { ...line, ...(character === ' ' ? {} : style), text: line.text + character };
    } else if (byte === 0x0a) {
      lines.push(line);
      line = { text: '', ...style, isQrCode: false };
    } else if (command === `${GS}(`) {
      // GS ( k pL pH cn fn m data: function 80 stores a QR code's data.
      const [low = 0, high = 0, , functionCode] = bytes.subarray(index + 3);
      const end = index + 5 + low + high * 256;
      if (functionCode === 80) {
        const text = String.fromCharCode(...bytes.subarray(index + 8, end));
        line = { ...line, text, isQrCode: true };
      }
      index = end - 1;
    } else {
      const argumentCount = ARGUMENT_COUNTS[command];
      if (argumentCount === undefined) throw new Error(`unknown command at index=${index}`);
      if (command === `${ESC}E`) style.isBold = argument === 1;
      if (command === `${GS}!`) style.isTall = argument !== 0;
      if (command === `${ESC}p`) opensDrawer = true;
      if (command === `${GS}V`) {
        pages.push(lines);
        lines = [];
      }
      index += 1 + argumentCount;
    }
  }
  return { pages, opensDrawer };
}
