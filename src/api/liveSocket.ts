import type { LiveMessage } from './generated/types.gen';

const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
/** The server sends at least one message every 10 seconds. */
const HEARTBEAT_TIMEOUT_MS = 25_000;
/** The token was revoked, or its till is locked. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

type LiveSocketOptions = {
  apiUrl: string;
  token: string;
  onMessage(message: LiveMessage): void;
  onDisconnect(): void;
};

/** Keeps a socket to /live open, reconnecting with backoff. Returns the function that stops it. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    options.onDisconnect();
    // Jitter keeps a venue's devices from reconnecting simultaneously after an outage.
    timer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function restartHeartbeatTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function connectSocket(): void {
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = (event: MessageEvent<string>) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      restartHeartbeatTimer();
      options.onMessage(JSON.parse(event.data) as LiveMessage);
    };
    // An error is always followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = (event) => {
      scheduleReconnect();
      // The refetch gets the authoritative refusal, which leads to sign-in or the PIN pad.
      if (REFUSAL_CLOSE_CODES.includes(event.code)) {
        options.onMessage({ type: 'refetch', changes: [] });
      }
    };
    restartHeartbeatTimer();
  }

  connectSocket();
  return closeSocket;
}
