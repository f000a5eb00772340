import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitForMail } from '../../test/support/mail';

// Rules that would wreck a widget that was not isolated.
const HOSTILE_STYLES = `
  html { font-size: 6px }
  body { margin: 0; padding: 8px; background: #f3f1ea; font: italic 22px/3 serif; letter-spacing: 3px }
  button, input, h2, p, table { display: none !important }`;

function disableStorage() {
  const get = () => {
    throw new DOMException('storage is blocked', 'SecurityError');
  };
  Object.defineProperty(document, 'cookie', { get, set: get });
  for (const name of ['localStorage', 'sessionStorage'])
    Object.defineProperty(window, name, { get });
}

/** Opens a venue's own site, on another origin than the API, with cookies and storage blocked. */
export async function openWebsite(page, snippet, language = 'en') {
  const server = createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(
      `<!doctype html><html lang="${language}"><title>Our park</title>` +
        `<meta name="viewport" content="width=device-width"><style>${HOSTILE_STYLES}</style>` +
        `<script>(${disableStorage})()</script><main><h1 style="font-size:22px">Our park</h1>${snippet}</main>`,
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await page.goto(`http://localhost:${server.address().port}/`);
  server.close();
}

/** Pays from the widget, in the tab that it opens. Returns that tab. */
export async function payAtProvider(page, outcomeLabel = 'Approve') {
  const [providerPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: /^Pay/ }).click(),
  ]);
  await providerPage.getByRole('button', { name: outcomeLabel, exact: true }).click();
  return providerPage;
}

/** Waits for a message to `recipient` whose subject matches, and opens it in `page`. */
export async function openMail(page, recipient, subjectPattern) {
  const { id } = await waitForMail(recipient, subjectPattern);
  await page.goto(`${process.env.TEST_API_URL}/dev/mailbox/${id}`);
}
