import { expect, test } from '@playwright/test';

import { generateEmail, waitForSignInCode } from '../../test/support/mail';
import { createMember, createReservation, createVenue } from '../../test/support/venue';
import { getControl, openDevice, scanWithKeyboard } from '../support/device';

test('a second device follows a booking, its payment and its scans', async ({ browser }) => {
  const venue = await createVenue();
  const { member } = await createMember(venue, 'cashier');
  const desk = await openDevice(browser, null);
  const office = await openDevice(browser, venue.owner);

  await test.step('sign in', async () => {
    await desk.getByLabel('Work e-mail').fill(member.email);
    await getControl(desk, 'Send me a code').click();
    await desk.getByLabel('Six-digit code').fill(await waitForSignInCode(member.email));
    await expect(desk.getByText('10 left')).toBeVisible();
  });

  await test.step('book', async () => {
    await getControl(desk, 'New booking').click();
    await getControl(desk, /14:00/, 'radio').click();
    await getControl(desk, 'More: Adult').click();
    await getControl(desk, 'More: Child').click();
    await getControl(desk, 'Continue').click();
    await desk.getByLabel('Name, phone or e-mail').fill('Camille Roux');
    await getControl(desk, /Add “Camille Roux”/).click();
    await getControl(desk, 'Confirm booking').click();
    await expect(office.getByText('€42.50 due')).toBeVisible();
  });

  await test.step('take cash', async () => {
    await getControl(desk, 'Take payment · €42.50').click();
    await getControl(desk, '€50', 'radio').click();
    await getControl(desk, 'Confirm €42.50 in cash').click();
    await expect(office.getByLabel('To collect, €0')).toBeVisible();
    await getControl(desk, 'Done').click();
  });

  await test.step('scan', async () => {
    const { tickets } = await venue.owner.get(new URL(desk.url()).pathname);
    await getControl(desk, 'Back').click();
    await getControl(desk, 'Open menu').click();
    await getControl(desk, 'Check-in', 'link').click();
    for (const [index, { code }] of tickets.entries()) {
      await scanWithKeyboard(desk, code);
      await expect(desk.getByText(`${index + 1} of 2 checked in`)).toBeVisible();
      await expect(office.getByLabel(`Checked in, ${index + 1}`)).toBeVisible();
    }
  });
});

test('Today polls while the live socket is down', async ({ browser }) => {
  const venue = await createVenue();
  const page = await openDevice(browser, venue.owner);
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('10 left')).toBeVisible();

  await createReservation(venue, { adultCount: 3 });

  await expect(page.getByText('7 left')).toBeVisible();
});

test('Today catches up when the connection returns', async ({ browser }) => {
  const venue = await createVenue();
  const page = await openDevice(browser, venue.owner);
  await expect(page.getByText('10 left')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await createReservation(venue, { adultCount: 3 });

  await page.context().setOffline(false);

  await expect(page.getByText('7 left')).toBeVisible();
});

test('a write that gets no answer times out and offers Retry', async ({ browser }) => {
  const venue = await createVenue();
  const page = await openDevice(browser, venue.owner, { path: `/sessions/${venue.slot.id}` });
  await page.route(
    '**/slots/*',
    (route) => route.request().method() === 'PATCH' || route.continue(),
  );

  await getControl(page, 'Open for booking', 'switch').click();

  await expect(getControl(page, 'Retry')).toBeVisible({ timeout: 30_000 });
});

test('on a desktop, a confirmation stays visible after its dialog closes', async ({ browser }) => {
  const venue = await createVenue();
  const reservation = await createReservation(venue);
  const page = await openDevice(browser, venue.owner, {
    path: `/reservations/${reservation.id}`,
    viewport: { width: 1440, height: 900 },
  });
  await getControl(page, 'Resend').click();
  await page.getByLabel('E-mail', { exact: true }).fill(generateEmail());

  await getControl(page, 'Send tickets').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText('The tickets are on their way');
});

test('the drawer marks the section of a screen opened by its address', async ({ browser }) => {
  const { owner } = await createVenue();

  const page = await openDevice(browser, owner, {
    path: '/team',
    viewport: { width: 1440, height: 900 },
  });

  await expect(page.locator('[aria-current="page"]')).toContainText('Settings');
});

/** Queues the page's animation frame callbacks, until the returned function is called. */
async function pauseFrames(page) {
  const resume = await page.evaluateHandle(() => {
    const { requestAnimationFrame } = window;
    const callbacks = [];
    window.requestAnimationFrame = (callback) => callbacks.push(callback);
    return () => {
      window.requestAnimationFrame = requestAnimationFrame;
      callbacks.forEach((callback) => requestAnimationFrame(callback));
    };
  });
  return () => resume.evaluate((callback) => void setTimeout(callback, 300));
}

test('Checkout shows a balance that arrives before its first frame', async ({ browser }) => {
  const venue = await createVenue();
  const reservation = await createReservation(venue, { adultCount: 1 });
  const page = await openDevice(browser, venue.owner, { path: `/reservations/${reservation.id}` });
  // A live update would render the screen again.
  await page.routeWebSocket(/\/live$/, (socket) =>
    socket.onMessage(() => socket.send(JSON.stringify({ type: 'heartbeat', changes: [] }))),
  );
  await page.reload({ waitUntil: 'networkidle' });
  const resumeFrames = await pauseFrames(page);
  const response = page.waitForResponse(/payment-targets/);

  await getControl(page, 'Take payment · €25.00').click();
  await (await response).finished();
  await resumeFrames();

  // Shorter than the default, within which an unrelated render can hide the fault.
  await expect(getControl(page, 'Confirm €25.00 in cash')).toBeVisible({ timeout: 10_000 });
});
