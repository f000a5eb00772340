import { screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  openSection,
  pressControl,
  renderApp,
  typeText,
} from '../support/app';
import { enterPin } from '../support/flows';
import { generateEmail, waitForMail } from '../support/mail';
import { createMember, createVenue } from '../support/venue';

let venue;

beforeEach(async () => {
  venue = await createVenue();
});

async function grantPermissions(member, permissions) {
  await venue.owner.put(`/members/${member.id}/permissions`, {
    version: member.version,
    permissions: [...member.permissions, ...permissions],
  });
}

test('an owner invites a cashier, who receives an e-mail', async () => {
  const email = generateEmail();
  await renderApp(venue.owner);
  await openSection('Settings');
  await pressControl(/Invitations, roles and access/);
  await pressControl('Invite');

  await typeText('Name', 'Sofia Duarte');
  await typeText('E-mail', email);
  await pressControl(/Cashier/, 'radio');
  await pressControl('Send invitation');

  await expectText('Sofia Duarte');
  expect((await waitForMail(email, /^Join/)).subject).toBe('Join Vallée Aventures on Gatehouse');
});

test('an address that the team already uses is refused beside its field', async () => {
  await renderApp(venue.owner, { path: 'edit-member' });

  await typeText('Name', 'Sofia Duarte');
  await typeText('E-mail', venue.ownerEmail);
  await pressControl('Send invitation');

  await expectText('Someone in the team already uses this e-mail address.');
});

test('deactivating a member revokes their token', async () => {
  const cashier = await createMember(venue, 'cashier');
  await renderApp(venue.owner, { path: `team/${cashier.member.id}` });

  await pressControl(/Deactivate/);
  await expectText('Deactivate Léa Morvan?');
  await pressControl('Deactivate');

  await expectText('Deactivated');
  await expect(cashier.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('an owner sets a member’s PIN', async () => {
  const { member } = await createMember(venue, 'cashier');
  await renderApp(venue.owner, { path: `team/${member.id}` });
  await pressControl(/Set a PIN/);

  await enterPin('4821', 'Continue');
  await enterPin('4821', 'Save');

  await expectText('Reset PIN');
});

test('a permission switched on for a role reaches its members', async () => {
  const cashier = await createMember(venue, 'cashier');
  await renderApp(venue.owner, { path: 'roles/cashier' });

  await pressControl('Open and close sessions', 'switch');
  await pressControl('Save');

  await expectText('Saved');
  expect((await cashier.get('/me')).permissions).toContain('slot.close');
});

test('an override shows as an exception on the member', async () => {
  const { member } = await createMember(venue, 'cashier');
  await renderApp(venue.owner, { path: `team/${member.id}` });
  await pressControl(/The same as their role/);

  await pressControl('Cancel reservations', 'switch');
  await pressControl('Save');

  await expectText('1 exception');
});

test('the drawer and buttons follow a permission change without a restart', async () => {
  const staff = await createMember(venue, 'staff');
  await renderApp(staff, { path: `sessions/${venue.slot.id}` });
  await expectText('10 places');
  const queryCustomersLink = () => screen.queryByText('Customers', { includeHiddenElements: true });
  expect([queryCustomersLink(), screen.queryByRole('switch')]).toEqual([null, null]);

  await grantPermissions(staff.member, ['slot.close', 'customer.view']);

  expect(await screen.findByRole('switch', { name: 'Open for booking' })).toBeOnTheScreen();
  await waitFor(() => expect(queryCustomersLink()).not.toBeNull());
});

test('the audit log puts changes into words, and filters them by subject', async () => {
  const { member } = await createMember(venue, 'staff');
  await grantPermissions(member, ['slot.close']);
  await venue.owner.patch(`/members/${member.id}`, { version: 2, role: 'cashier' });
  await renderApp(venue.owner, { path: 'audit-log' });
  await expectText('Session added');

  await pressControl('What', 'checkbox');
  await pressControl('Team members', 'radio');

  await expectNoText('Session added');
  await expectText('Role changed from Staff to Cashier');
  await expectText('Allowed: Open and close sessions');
});
