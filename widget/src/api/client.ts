import type { Problem } from './types';

const TIMEOUT_MS = 15_000;

/** `problem` is null when the outcome is unknown: no answer, or a server failure. */
export class RequestError extends Error {
  constructor(readonly problem: Problem | null) {
    super(problem?.detail ?? 'the request received no usable response');
  }
}

export async function sendRequest<Data>(url: string, init: RequestInit = {}): Promise<Data> {
  let response: Response;
  let body: unknown;
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    response = await fetch(url, { ...init, credentials: 'omit', cache: 'no-store', signal });
    body = await response.json();
  } catch {
    throw new RequestError(null);
  }
  if (!response.ok) throw new RequestError(response.status < 500 ? (body as Problem) : null);
  return body as Data;
}

/** `crypto.randomUUID` is missing on pages served over plain HTTP. */
export function generateIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
