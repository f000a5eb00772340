import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';

import { DRAWER_KICK_COMMAND, encodePrintout } from '@/lib/escPos';
import { formatMoney } from '@/lib/money';
import { createRow, createText, createTitle, RULE } from '@/lib/printout';
import { renderPrintoutHtml } from '@/lib/printoutHtml';
import { createTcpPrinter } from '@/services/tcpPrinter';

import { decodeEscPos } from '../../dev/devices/decodeEscPos';

const createPrintout = (...blocks) => ({ title: 'Receipt', pages: [blocks] });

function printLines(printout, paperWidthMm = 58) {
  const [lines] = decodeEscPos(encodePrintout(printout, paperWidthMm)).pages;
  return lines.map((line) => line.text.trimEnd()).filter(Boolean);
}

describe('ESC/POS', () => {
  test('French letters and the euro sign print, and a narrow space prints as a space', () => {
    const printout = createPrintout(createRow('Crêpe d’œuf', formatMoney(120_450, 'fr')));

    const bytes = Buffer.from(encodePrintout(printout, 58)).toString('latin1');

    expect(bytes).toContain('\x1bt\x10Cr\xeape d\x92\x9cuf           1 204,50 \x80\n');
  });

  test('a letter outside the code page loses only its accent', () => {
    expect(printLines(createPrintout(createText('Dvořák − 日')))).toEqual(['Dvorák - ?']);
  });

  test.each([
    [58, 32],
    [80, 48],
  ])('%i mm paper has %i columns', (paperWidthMm, columnCount) => {
    const lines = printLines(createPrintout(RULE, createRow('Mug', '€9.00')), paperWidthMm);

    expect(lines.map((line) => line.length)).toEqual([columnCount, columnCount]);
  });

  test('a long name wraps beside its amount', () => {
    const row = createRow('2 × Illustrated guide to the castle', '€18.00');

    expect(printLines(createPrintout(row))).toEqual([
      '2 × Illustrated guide to  €18.00',
      'the castle',
    ]);
  });

  test.each([
    ['a row', (text) => createRow(text, text)],
    ['a text', createText],
    ['a QR code', (value) => ({ kind: 'qr', value })],
  ])('a product name in %s cannot become a printer command', (_, createBlock) => {
    const controlCodes = [...Array(32).keys(), 0x7f, 0x9b];
    const encodeName = (name) => encodePrintout(createPrintout(createBlock(name)), 80);

    const jobs = controlCodes.map((code) => encodeName(`Mug${String.fromCharCode(code)}p02`));

    expect(jobs).toEqual(controlCodes.map(() => encodeName('Mug p02')));
  });
});

test('a product name cannot become markup in the print dialog', async () => {
  const html = await renderPrintoutHtml(createPrintout(createRow('<b>Mug</b>', '€9.00')));

  expect(html).toContain('<span>&#60;b&#62;Mug&#60;/b&#62;</span>');
});

describe('TCP printer', () => {
  let server;

  async function startListener(handleSocket) {
    server = createServer(handleSocket).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createTcpPrinter(`127.0.0.1:${server.address().port}`, createConnection);
  }

  async function captureBytes(bytes) {
    const printer = await startListener();
    const received = once(server, 'connection').then(([socket]) => socket.toArray());
    await printer.printBytes(bytes);
    return Buffer.concat(await received).toString('latin1');
  }

  afterEach(() => server.close());

  test('a receipt arrives with its text, QR code and cut', async () => {
    const receipt = createPrintout(createTitle('Parc'), createRow('Total', '€42.50'), {
      kind: 'qr',
      value: 'K7RT2',
    });

    const received = await captureBytes(encodePrintout(receipt, 58));

    expect(received.slice(0, 2)).toBe('\x1b@');
    expect(received).toContain('Total                     \x8042.50\n');
    expect(received).toContain('\x1d(k\x08\x001P0K7RT2\x1d(k\x03\x001Q0');
    expect(received).toContain('\n\n\n\n\x1dV\x01');
  });

  test('the drawer kick arrives alone', async () => {
    expect(await captureBytes(DRAWER_KICK_COMMAND)).toBe('\x1bp\x002\xfa');
  });

  test.each([
    ['ready', 0x16],
    ['offline', 0x1e],
  ])('the status is %s for the status byte %i', async (expectedStatus, statusByte) => {
    const printer = await startListener((socket) =>
      socket.once('data', () => socket.end(Uint8Array.of(statusByte))),
    );

    expect(await printer.getStatus()).toBe(expectedStatus);
  });

  test('a call connects only after the previous call has ended', async () => {
    await startListener((socket) => socket.resume());
    const sockets = [];
    const openSocketCounts = [];
    const printer = createTcpPrinter(`127.0.0.1:${server.address().port}`, (endpoint) => {
      openSocketCounts.push(sockets.filter((socket) => socket.writable).length);
      sockets.push(createConnection(endpoint));
      return sockets.at(-1);
    });

    await Promise.all([printer.printBytes(DRAWER_KICK_COMMAND), printer.getStatus()]);

    expect(openSocketCounts).toEqual([0, 0]);
  });

  test('a printer that ignores the status request is ready', async () => {
    const printer = await startListener((socket) => socket.resume());

    expect(await printer.getStatus()).toBe('ready');
  });

  test('a printer that stopped listening is offline, and printing rejects', async () => {
    const printer = await startListener();
    await once(server.close(), 'close');

    expect(await printer.getStatus()).toBe('offline');
    await expect(printer.printBytes(DRAWER_KICK_COMMAND)).rejects.toThrow('ECONNREFUSED');
  });
});
