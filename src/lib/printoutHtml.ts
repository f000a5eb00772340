import { toString as renderQrCode } from 'qrcode';

import type { PrintBlock, Printout } from './printout';

// The column fits 58 mm paper, and stays 72 mm wide on 80 mm paper and on A4.
const STYLESHEET = `
  @page { margin: 4mm }
  body { max-width: 72mm; margin: 0 auto; font: 10pt/1.35 system-ui, sans-serif; color: #000 }
  section { break-inside: avoid }
  section + section { margin-top: 6mm; padding-top: 6mm; border-top: 1px dashed #000 }
  p { min-height: 1.35em; margin: 0; overflow-wrap: anywhere }
  hr { margin: 2mm 0; border: 0; border-top: 1px solid #000 }
  svg { display: block; width: 40mm; margin: 0 auto }
  .row { display: flex; justify-content: space-between; gap: 3mm }
  .row span + span { flex: none; max-width: 50%; text-align: right }
  .centered { text-align: center }
  .bold, .title { font-weight: 700 }
  .title { font-size: 14pt }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

async function renderBlock(block: PrintBlock): Promise<string> {
  switch (block.kind) {
    case 'text':
      return `<p class="${block.style}${block.isCentered ? ' centered' : ''}">${escapeHtml(block.text)}</p>`;
    case 'row':
      return `<p class="row${block.isBold ? ' bold' : ''}"><span>${escapeHtml(block.label)}</span><span>${escapeHtml(block.value)}</span></p>`;
    case 'rule':
      return '<hr>';
    case 'qr':
      return renderQrCode(block.value, { type: 'svg' });
  }
}

async function renderPage(blocks: PrintBlock[]): Promise<string> {
  return `<section>${(await Promise.all(blocks.map(renderBlock))).join('')}</section>`;
}

/** A self-contained document for the system's print dialog. */
export async function renderPrintoutHtml({ title, pages }: Printout): Promise<string> {
  const body = (await Promise.all(pages.map(renderPage))).join('');
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLESHEET}</style></head><body>${body}</body></html>`;
}
