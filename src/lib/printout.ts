/** One element of a layout for receipt paper, independent of the paper's width. */
export type PrintBlock =
  | { kind: 'text'; text: string; style: 'normal' | 'bold' | 'title'; isCentered: boolean }
  | { kind: 'row'; label: string; value: string; isBold: boolean }
  | { kind: 'rule' }
  | { kind: 'qr'; value: string };

/** The paper is cut after each page. */
export type Printout = { title: string; pages: PrintBlock[][] };

type TextOptions = Partial<Pick<Extract<PrintBlock, { kind: 'text' }>, 'style' | 'isCentered'>>;

export const RULE: PrintBlock = { kind: 'rule' };

export function createText(text: string, options: TextOptions = {}): PrintBlock {
  return { kind: 'text', text, style: 'normal', isCentered: false, ...options };
}

export function createTitle(text: string): PrintBlock {
  return createText(text, { style: 'title', isCentered: true });
}

export function createRow(label: string, value: string, { isBold = false } = {}): PrintBlock {
  return { kind: 'row', label, value, isBold };
}
