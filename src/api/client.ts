import { type AxiosError, isCancel } from 'axios';

import { useAuthStore } from '@/stores/authStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { lockDevice } from '@/stores/tillStore';

import { getProblem } from './errors';
import { client } from './generated/client.gen';
import { getHealth } from './generated/sdk.gen';

const REQUEST_TIMEOUT_MS = 10_000;
const HEALTH_TIMEOUT_MS = 4000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Only this probe marks the server unreachable, because other failures can be transient. */
export async function probeServer(): Promise<void> {
  const result = await getHealth({ timeout: HEALTH_TIMEOUT_MS, throwOnError: false });
  useConnectionStore.setState({ isServerReachable: result.status === 200 });
}

function expireToken(token: string): void {
  // A late refusal of a previous token must not end the current auth session.
  if (useAuthStore.getState().token === token) {
    useAuthStore.setState({ token: null, hasExpired: true });
  }
}

function handleRequestError(error: AxiosError): never {
  const isProbe = error.config?.url?.endsWith('/health');
  const isUnanswered = !error.response || GATEWAY_STATUSES.includes(error.response.status);
  const problem = getProblem(error);
  if (problem?.code === 'till_locked') {
    lockDevice(String(problem.values.tillId));
  } else if (problem?.code === 'unauthenticated') {
    expireToken(String(error.config?.headers.Authorization).replace('Bearer ', ''));
  } else if (isUnanswered && !isProbe && !isCancel(error)) {
    void probeServer();
  }
  throw error;
}

export function configureClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useAuthStore.getState().token ?? undefined,
  });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, handleRequestError);
}
