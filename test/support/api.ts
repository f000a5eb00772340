// Calls the test server. Shared by Jest and Playwright.
import axios from 'axios';
import { Agent } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const POLL_TIMEOUT_MS = 40_000;

/**
 * Opens a connection per request. While a long render blocks the event loop, the server can close
 * an idle keep-alive connection unnoticed, and its reuse then fails with "socket hang up".
 */
export const httpAgent = new Agent({ keepAlive: false });

/** An axios error is circular, so a Jest worker would crash while reporting it. */
function throwPlainError({ message, status, response }) {
  const data = response?.data;
  throw Object.assign(new Error(`${message}: ${JSON.stringify(data)}`), {
    status,
    response: { status, data },
  });
}

export function createApiClient(token?: string) {
  const http = axios.create({
    baseURL: process.env.TEST_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
    httpAgent,
  });
  const sendRequest = (method, url, config) =>
    http.request({ method, url, ...config }).then(({ data }) => data, throwPlainError);
  return {
    token,
    get: (url, params?) => sendRequest('GET', url, { params }),
    post: (url, data = {}) => sendRequest('POST', url, { data }),
    put: (url, data) => sendRequest('PUT', url, { data }),
    patch: (url, data) => sendRequest('PATCH', url, { data }),
    delete: (url) => sendRequest('DELETE', url, {}),
  };
}

export async function authenticateEmail(email) {
  return createApiClient((await createApiClient().post('/dev/tokens', { email })).token);
}

/** Calls `findValue` until it resolves to a truthy value, and returns that value. */
export async function pollUntilFound(description, findValue) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await findValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out waiting for ${description}`);
}
