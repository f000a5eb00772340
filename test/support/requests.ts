// Observes and alters the app's own HTTP requests.
import { getAdapter } from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';

import { client } from '@/api/generated/client.gen';

import { httpAgent } from './api';

const pendingRequests = new Set();

client.instance.interceptors.request.use((config) => {
  const sendRequest = getAdapter(config.adapter);
  config.httpAgent = httpAgent;
  config.adapter = (adapterConfig) => {
    const request = sendRequest(adapterConfig).finally(() => pendingRequests.delete(request));
    pendingRequests.add(request);
    return request;
  };
  return config;
});

/** Waits for every response and its handlers, including the requests that those handlers send. */
export async function waitForPendingRequests() {
  do {
    await Promise.allSettled(pendingRequests);
    await sleep(0);
  } while (pendingRequests.size > 0);
}

/** Lets the next POST to `path` commit on the server, and then loses its response. */
export function dropNextResponse(path) {
  const interceptors = client.instance.interceptors.response;
  const id = interceptors.use((response) => {
    if (response.config.method !== 'post' || !response.config.url.endsWith(path)) return response;
    interceptors.eject(id);
    throw Object.assign(new Error('timeout'), { isAxiosError: true, config: response.config });
  });
}

/**
 * Applies `transformBody` to the GET responses from `path` until the next `renderApp`, to simulate
 * states that depend on the server's clock or mailer.
 */
export function transformResponses(path, transformBody) {
  client.instance.interceptors.response.use((response) => {
    const { method, url } = response.config;
    if (method !== 'get' || !url.split('?')[0].endsWith(path)) return response;
    return { ...response, data: transformBody(response.data) };
  });
}

/** Delays the responses from `path` until the returned function is called. */
export function blockResponses(path) {
  let unblockResponses;
  const unblocked = new Promise((resolve) => (unblockResponses = resolve));
  client.instance.interceptors.response.use(async (response) => {
    if (response.config.url.endsWith(path)) await unblocked;
    return response;
  });
  return unblockResponses;
}
