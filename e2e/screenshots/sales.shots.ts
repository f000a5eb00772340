import { createSite } from '../../test/support/venue';
import { storeTill } from '../support/device';
import { DEMO_DATE, test } from '../support/screenshots';

async function listSales(app, parameters = {}) {
  return (await app.owner.get('/sales', { locationId: app.park.id, ...parameters })).items;
}

/** Sells at the castle, whose gardens need no slot, for vouchers and then cash. */
async function sellAtCastle(app) {
  const locationId = app.castle.id;
  const [till] = (await app.owner.get('/tills', { locationId })).items;
  const activities = (await app.owner.get('/activities', { locationId })).items;
  const [adult] = activities.find(({ admission }) => admission === 'open').ticketTypes;
  const [product] = (await app.owner.get('/products', { locationId, search: 'Postcard' })).items;
  return app.owner.post('/sales', {
    tillId: till.id,
    lines: [
      { ticketTypeId: adult.id, qty: 2 },
      { productId: product.id, qty: 3 },
    ],
    payments: [
      { method: 'voucher', amountCents: 2000 },
      { method: 'cash', amountCents: 2 * adult.priceCents + 3 * product.priceCents - 2000 },
    ],
  });
}

test('sales history', async ({ app, page, context }) => {
  await app.openAs('manager', '/sales');
  await app.capture('sales');
  await page
    .getByRole('button', { name: app.t('sales.status.partlyRefunded') })
    .first()
    .click();
  await app.capture('sale-partly-refunded');
  await context.setOffline(true);
  await app.capture('sale-offline');
  await context.setOffline(false);
  const sales = await listSales(app, { date: DEMO_DATE });
  await page.goto(`/sales/${sales.find((sale) => sale.discountCents > 0).id}`);
  await app.capture('sale');
  await page.goto('/sales');
  await app.fill('sales.search', 'zzz');
  await page.getByText(app.t('common.nothingMatches')).waitFor();
  await app.capture('sales-no-match');
});

test('empty sales history', async ({ app }) => {
  const { owner, location } = await createSite();
  await app.openAs(owner, '/sales', location.id);
  await app.capture('sales-empty');
});

test('refund', async ({ app, page, context }) => {
  const sale = await sellAtCastle(app);
  await storeTill(context, sale.tillId);
  await app.openAs('manager', `/sales/${sale.id}`, app.castle.id);
  await app.press('refunds.correct.action');
  await app.press('refunds.correct.confirm');
  await app.capture('correct-tender');
  await page.reload();
  await app.press('refunds.action');
  await app.press('refunds.byAmount', 'tab');
  await app.fill('refunds.amount', '500');
  await app.press('refunds.action');
  await app.capture('refund-amount');
  await app.press('refunds.byItems', 'tab');
  await app.press('refunds.selectAll');
  await app.capture('refund');
  await page.getByRole('button', { name: /(Refund|Rembourser) .*\d/ }).click();
  await page.getByRole('button', { name: app.t('common.done') }).waitFor();
  await app.capture('refund-done');
  await app.press('common.done');
  await app.capture('sale-refunded');
  await page.goto('/till');
  await app.press('tills.menu');
  await app.capture('till-menu-last-sale');
});

test('gift cards', async ({ app, page }) => {
  const sales = await listSales(app);
  const { id } = sales.findLast((sale) => sale.lines[0].kind === 'gift_card');
  const [{ code }] = (await app.owner.get(`/sales/${id}`)).giftCards;
  await app.openAs('manager', '/gift-cards');
  await app.capture('gift-cards');
  await app.fill('giftCards.code', code);
  await app.capture('gift-card');
  await app.fill('giftCards.code', 'BBBBB CCCCC DDDDD');
  await app.capture('gift-card-unknown');
  await page.goto('/settings/gift-cards');
  await app.capture('gift-card-settings');
});
