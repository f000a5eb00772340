import { screen, waitFor } from '@testing-library/react-native';

import { expectText, pressControl, renderApp } from '../support/app';
import { createProduct } from '../support/inventory';
import { createOpenTill } from '../support/tills';
import { createLocation, createMember, createVenue } from '../support/venue';

async function sellProduct(site, priceCents) {
  const till = await createOpenTill(site);
  const product = await createProduct(site, { priceCents });
  await site.owner.post('/sales', {
    tillId: till.id,
    lines: [{ productId: product.id, qty: 1 }],
    payments: [{ method: 'cash', amountCents: priceCents }],
  });
}

async function switchLocation(name) {
  await pressControl(/Switch location/);
  await pressControl(name, 'radio');
}

function expectRevenue(amountText) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: 'Revenue' })).toHaveTextContent(amountText, {
      exact: false,
    }),
  );
}

test('the revenue of all locations is the sum of each location (acceptance check 12)', async () => {
  const park = await createVenue();
  const castle = { ...park, location: await createLocation(park.owner, 'Château de Verlac') };
  await sellProduct(park, 1200);
  await sellProduct(castle, 3050);
  await renderApp(park.owner, { path: 'dashboard' });
  await pressControl(/Parc des Cimes/);
  await screen.findByText('By location');

  await switchLocation(/Parc des Cimes/);
  await expectRevenue('€12.00');
  await switchLocation(/Château de Verlac/);
  await expectRevenue('€30.50');
  await switchLocation(/All locations/);

  await expectRevenue('€42.50');
});

test('a cashier reaches the dashboard neither on screen nor by API (acceptance check 10)', async () => {
  const venue = await createVenue();
  const cashier = await createMember(venue, 'cashier');
  await renderApp(cashier);

  await screen.findByText('Treetop course');

  expect(screen.queryByText('Dashboard', { includeHiddenElements: true })).toBeNull();
  const period = { from: venue.slot.businessDate, to: venue.slot.businessDate };
  await expect(cashier.get('/dashboard', period)).rejects.toMatchObject({ status: 403 });
});

test('a figure explains its definition', async () => {
  await renderApp((await createVenue()).owner, { path: 'dashboard' });

  await pressControl(/Occupancy/);

  await expectText(/A closed session offers only/);
});

test('a requested export becomes a file to share', async () => {
  const { fileSharing } = await renderApp((await createVenue()).owner, {
    path: 'settings/exports',
  });

  await pressControl('Request export');
  await pressControl(/Transactions/);

  await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled());
  expect(Buffer.from(fileSharing.shareFile.mock.lastCall[0].content).toString()).toContain(
    'Date,Location',
  );
});

test('an owner erases a customer after reviewing the request', async () => {
  const venue = await createVenue();
  const customer = await venue.owner.post('/customers', { name: 'Camille Roux' });
  await venue.owner.post('/data-requests', { kind: 'deletion', customerId: customer.id });
  await renderApp(venue.owner, { path: 'settings/deletions' });

  await pressControl('Review');
  await pressControl('Erase for good');

  await expectText('Deleted customer');
});

test('a member requests the deletion of their own data', async () => {
  await renderApp(await createMember(await createVenue(), 'staff'), { path: 'settings/deletions' });

  await pressControl(/Request for myself/);
  await pressControl('Request deletion');

  await expectText('Awaiting an owner');
});
