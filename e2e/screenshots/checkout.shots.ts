import { createProduct } from '../../test/support/inventory';
import { createOpenTill, sellGiftCard } from '../../test/support/tills';
import { createActivity, createMember, createSite } from '../../test/support/venue';
import { getControl, storeTill } from '../support/device';
import { DEMO_TIMEZONE, test } from '../support/screenshots';

/** Opens Checkout on 42.50, in an organization of its own, so that the demo's figures stay fixed. */
async function startCheckout(app, page) {
  const venue = await createSite('Parc des Cimes', {
    timezone: DEMO_TIMEZONE,
    address: '12 route des Chênes\n24200 Sarlat',
  });
  const gardens = { name: 'Gardens', admission: 'open', durationMin: 480, capacity: 500 };
  await createActivity(venue, gardens, [], { Adult: 1250 });
  await createProduct(venue, { name: 'Guide book', priceCents: 1750, vatRate: '5.5' });
  const till = await createOpenTill(venue, { printerAddress: '192.0.2.10' });
  const giftCard = await sellGiftCard(venue, till, 1000);
  await storeTill(page.context(), till.id);
  await app.openAs(await createMember(venue, 'cashier'), '/till', venue.location.id);
  for (const name of [/^Gardens/, /^Gardens/, /^Guide book/]) await getControl(page, name).click();
  await app.press('selling.pay');
  return giftCard;
}

function confirmTender(app, page, method) {
  const label = app.t(`checkout.confirm.${method}`, { amount: '.*' });
  return getControl(page, new RegExp(label)).click();
}

test('checkout tenders', async ({ app, page, context }) => {
  const giftCard = await startCheckout(app, page);
  await app.press('checkout.other', 'radio');
  await app.fill('checkout.amountReceived', '40');
  await app.capture('checkout-cash-short');
  await app.press('checkout.methods.cheque', 'radio');
  await app.press('checkout.payPart');
  await app.fill('checkout.share', '20');
  await app.capture('checkout-cheque-share');
  await app.press('checkout.payAll');
  await app.press('checkout.methods.voucher', 'radio');
  await app.fill('checkout.voucher.value', '30');
  await app.capture('checkout-voucher');
  await app.press('checkout.methods.giftcard', 'radio');
  await app.fill('checkout.giftCard.code', 'BCDEF');
  await app.press('checkout.giftCard.check');
  await app.capture('checkout-gift-card-unknown');
  await app.fill('checkout.giftCard.code', giftCard.code);
  await app.press('checkout.giftCard.check');
  await app.capture('checkout-gift-card');
  await confirmTender(app, page, 'giftcard');
  await page.getByText(app.t('checkout.leave.action')).waitFor();
  await app.capture('checkout-split-exact');
  await getControl(page, /^(€50|50\s€)$/, 'radio').click();
  await app.capture('checkout-split');

  await app.press('checkout.methods.terminal', 'radio');
  await confirmTender(app, page, 'terminal');
  await getControl(page, 'Time out').click();
  await app.capture('checkout-terminal-timeout');
  await app.press('checkout.reader.declined');
  await page.getByText(app.t('checkout.reader.failed')).waitFor();
  await app.capture('checkout-terminal-declined');
  await context.setOffline(true);
  await app.capture('checkout-offline');
  await context.setOffline(false);
  await app.press('common.close');
  await app.capture('checkout-leave');
});

test('checkout receipt', async ({ app, page }) => {
  await startCheckout(app, page);
  await page.getByText(app.t('checkout.leftToPay')).waitFor();
  await app.capture('checkout-sale');
  await getControl(page, /^(€50|50\s€)$/, 'radio').click();
  await app.capture('checkout-sale-cash');
  await confirmTender(app, page, 'cash');
  await page.getByText(app.t('checkout.paidInFull')).waitFor();
  await app.capture('checkout-sale-paid');
  await app.press('printing.print');
  // On a desktop, the dialog covers the fake printer's tab.
  await getControl(page, 'Fake printer').dispatchEvent('click');
  await app.capture('checkout-receipt-paper');
  await getControl(page, 'Offline', 'switch').click();
  await getControl(page, 'Tear off and close').click();
  await app.press('printing.printAgain');
  await app.press('common.email');
  await app.capture('checkout-printer-offline');
});
