import { randomUUID } from 'node:crypto';

import { createApiClient, pollUntilFound } from './api';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

/** Waits for the worker to deliver a message to `recipient` whose subject matches. */
export function waitForMail(recipient, subjectPattern) {
  return pollUntilFound(`mail to recipient=${recipient} matching ${subjectPattern}`, async () => {
    const messages = await createApiClient().get('/dev/mail', { recipient });
    return messages.find(({ subject }) => subjectPattern.test(subject));
  });
}

export async function waitForSignInCode(email) {
  return (await waitForMail(email, /^\d{6} /)).subject.slice(0, 6);
}
