import type { PrinterService } from './types';

const DEFAULT_PORT = 9100;
const CONNECT_TIMEOUT_MS = 4000;
const STATUS_TIMEOUT_MS = 1000;
const WRITE_TIMEOUT_MS = 30_000;
/** DLE EOT 1. The printer answers with one byte, even while its paper is out. */
const STATUS_REQUEST = Uint8Array.of(0x10, 0x04, 0x01);
const OFFLINE_BIT = 0x08;

/** The part of Node's `net.Socket` that react-native-tcp-socket also implements. */
type TcpSocket = {
  on(event: 'connect' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(bytes: Uint8Array, encoding?: undefined, callback?: (error?: Error) => void): unknown;
  end(): unknown;
  destroy(): unknown;
};

type SocketFactory = (endpoint: { host: string; port: number }) => Promise<TcpSocket> | TcpSocket;

/** Waits for `subscribe` to resolve. On an error or after `timeoutMs`, destroys `socket`. */
function waitForSocket<Result>(
  socket: TcpSocket,
  timeoutMs: number,
  subscribe: (resolve: (result: Result) => void, reject: (error: Error) => void) => void,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`socket exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    socket.on('error', reject);
    socket.on('close', () => reject(new Error('socket was closed by the printer')));
    subscribe(resolve, reject);
  })
    .catch((error: unknown) => {
      socket.destroy();
      throw error;
    })
    .finally(() => clearTimeout(timer));
}

const lastCallsByAddress = new Map<string, Promise<unknown>>();

/** A printer may accept one connection at a time, and a sale opens the drawer as it prints. */
function runSerially<Result>(address: string, runCall: () => Promise<Result>): Promise<Result> {
  const call = (lastCallsByAddress.get(address) ?? Promise.resolve()).then(runCall, runCall);
  lastCallsByAddress.set(address, call);
  return call;
}

/** Sends ESC/POS to `address`, which is `host` or `host:port`, over one connection per call. */
export function createTcpPrinter(address: string, createSocket: SocketFactory): PrinterService {
  const [host = '', port = DEFAULT_PORT] = address.trim().split(':');

  async function openSocket(): Promise<TcpSocket> {
    const socket = await createSocket({ host, port: Number(port) });
    await waitForSocket<void>(socket, CONNECT_TIMEOUT_MS, (resolve) =>
      socket.on('connect', resolve),
    );
    return socket;
  }

  async function getStatus(): ReturnType<PrinterService['getStatus']> {
    const socket = await openSocket().catch(() => null);
    if (!socket) return 'offline';
    // Some printers never answer the request; for them, accepting the connection is enough.
    const statusByte = await waitForSocket<number>(socket, STATUS_TIMEOUT_MS, (resolve) => {
      socket.on('data', (data) => resolve(Number(data[0])));
      socket.write(STATUS_REQUEST);
    }).catch(() => 0);
    socket.destroy();
    return statusByte & OFFLINE_BIT ? 'offline' : 'ready';
  }

  async function printBytes(bytes: Uint8Array): Promise<void> {
    const socket = await openSocket();
    await waitForSocket<void>(socket, WRITE_TIMEOUT_MS, (resolve, reject) =>
      socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve())),
    );
    socket.end();
  }

  return {
    getStatus: () => runSerially(address, getStatus),
    printBytes: (bytes) => runSerially(address, () => printBytes(bytes)),
  };
}
