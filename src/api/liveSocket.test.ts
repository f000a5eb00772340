import { openLiveSocket } from './liveSocket';

let sockets;
let stopSocket;

class FakeWebSocket {
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  send = jest.fn();
  close = jest.fn();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => new FakeWebSocket(url));
  sockets = [];
  stopSocket = openLiveSocket({
    apiUrl: 'https://api.test',
    token: 'secret',
    onMessage: jest.fn(),
    onDisconnect: jest.fn(),
  });
});

afterEach(() => {
  stopSocket();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function measureReconnectDelay() {
  const startMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('the token is sent in the first message and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('the reconnect delay doubles up to 15 seconds', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15000, 15000]);
});

test('the socket reconnects after the heartbeat timeout', () => {
  jest.advanceTimersByTime(25_500);

  expect(sockets).toHaveLength(2);
});
