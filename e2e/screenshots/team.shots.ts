import { createSite } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

async function findMember(app, email) {
  return (await app.owner.get('/members')).items.find((member) => member.email === email);
}

test('team', async ({ app, page }) => {
  await app.openAs('owner', '/team');
  await app.capture('team');
  await app.fill('team.search', 'zzz');
  await app.capture('team-no-match');
  await app.fill('team.search', '');
  await getControl(page, /Sofia Duarte/).click();
  await app.capture('team-member');
  await getControl(page, new RegExp(app.t('team.deactivate.action'))).click();
  await app.capture('team-member-deactivate');
  await page.goto('/edit-member');
  await app.capture('team-invite');
  await app.press('team.sendInvitation');
  await app.capture('team-invite-errors');
});

test('permissions and audit log', async ({ app, page }) => {
  const member = await findMember(app, 'theo@example.org');
  await app.owner.put(`/members/${member.id}/permissions`, {
    version: member.version,
    permissions: [...member.permissions, 'slot.close'],
  });
  await app.openAs('owner', '/roles');
  await app.capture('team-roles');
  await page.goto('/roles/cashier');
  await app.capture('team-role-permissions');
  await page.goto(`/team/${member.id}/permissions`);
  await app.capture('team-member-permissions');
  await page.goto('/audit-log');
  await app.capture('audit-log');
  await app.press('auditLog.filters.subject', 'checkbox');
  await app.capture('audit-log-subjects');
});

test('team of a new organization', async ({ app }) => {
  const { owner, location } = await createSite();
  await app.openAs(owner, '/team', location.id);
  await app.capture('team-empty');
});
