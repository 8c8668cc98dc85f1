import { randomUUID } from 'node:crypto';
import { expect, test } from './harness';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (locator) => locator.filter({ visible: true });

test('Acceptance 1: New lead', async ({ business, openApp }) => {
  const page = await openApp(business.sales);
  await expect(page.getByText('No leads yet — add one')).toBeVisible();

  await button(page, 'Add a lead').tap();
  await field(page, 'Name').fill('张伟');
  await field(page, 'Phone').fill('1312345');
  await button(page, 'Save').tap();
  await expect(page.getByText('Enter an 11-digit mobile number')).toBeVisible();

  await field(page, 'Phone').fill('131 2345 6789');
  await button(page, 'Save').tap();
  await expect(button(page, 'New quote')).toBeVisible();
  await button(page, 'Back').tap();

  await expect(page.getByTestId('lead-row')).toHaveText([/张伟/]);
  await expect(page.getByTestId('lead-row').getByTestId('lead-status')).toHaveText('New');
  await expect
    .poll(async () => (await business.manager.listLeads()).data)
    .toMatchObject([{ phone: '+8613123456789', status: 'new' }]);
});

test('Acceptance 12: Isolation', async ({ business, openApp }) => {
  const { admin, joinWith } = business;
  const storeB = await admin.saveStore({ params: { id: randomUUID() }, body: { name: 'Store B' } });
  const invite = await admin.createInvite({ body: { role: 'store_manager', storeId: storeB.id } });
  const rival = await joinWith(invite, 'Manager B');
  const theirs = await rival.saveLead({
    params: { id: randomUUID() },
    body: { name: 'Their customer', phone: '13900139000', source: 'walk_in' },
  });
  await business.addLead({ name: 'Our customer', phone: '13123456789' });
  expect((await rival.listLeads({ query: { q: '13900139000' } })).data).toHaveLength(1);

  const page = await openApp(business.sales);
  await page.getByRole('searchbox').fill('13123456789');
  await expect(page.getByTestId('lead-row')).toHaveText([/Our customer/]);
  await page.getByRole('searchbox').fill('13900139000');
  await expect(page.getByText('No leads match')).toBeVisible();
  await expect(shown(page.getByTestId('lead-row'))).toHaveCount(0);

  await page.goto(`/app/leads/${theirs.id}`);
  await expect(page.getByText('This was not found.')).toBeVisible();
});

test('a known phone warns with a link, and still saves', async ({ business, openApp }) => {
  const known = await business.addLead({ phone: '13123456789' });
  const page = await openApp(business.sales);
  await button(page, 'Add a lead').tap();
  await field(page, 'Name').fill('Her husband');
  await field(page, 'Phone').fill('+86 131-2345-6789');
  await button(page, 'Open that lead').tap();
  await expect(page).toHaveURL(new RegExp(known.id));

  await button(page, 'Back').tap();
  await expect(field(page, 'Name')).toHaveValue('Her husband');
  await button(page, 'Save').tap();
  await expect
    .poll(async () => (await business.sales.listLeads()).data[0])
    .toMatchObject({ name: 'Her husband', duplicateOf: known.id });
});

test('a manager follows up, edits, assigns and loses a lead', async ({ business, openApp }) => {
  const { id } = await business.addLead();
  const page = await openApp(business.manager, `/leads/${id}`, {
    timezoneId: 'America/Los_Angeles',
  });
  const status = shown(page.getByTestId('lead-status'));

  await button(page, 'Add follow-up').tap();
  await field(page, 'What was discussed').fill('Wants the balcony closed in');
  await page.getByLabel('Next follow-up').fill('2099-04-14');
  await button(page, 'Save').tap();
  await expect(status).toHaveText('Contacted');
  await expect(page.getByText(/balcony closed in\s+Follow up on 2099-04-14/)).toBeVisible();

  await button(page, 'Edit lead').tap();
  await field(page, 'Address').fill('8 Lake Road');
  await button(page, 'Save').tap();
  await expect(shown(page.getByText('8 Lake Road'))).toBeVisible();

  await button(page, 'Assign').tap();
  await button(page, 'Max Manager').tap();
  await expect(page.getByText('Assignee: Max Manager')).toBeVisible();

  await button(page, 'Change status').tap();
  await button(page, 'Lost').tap();
  await shown(page.getByRole('textbox')).fill('Bought elsewhere');
  await button(page, 'Mark as lost').tap();
  await expect(status).toHaveText('Lost');
  await expect
    .poll(() => business.sales.getLead({ params: { id } }))
    .toMatchObject({
      status: 'lost',
      lostReason: 'Bought elsewhere',
      address: '8 Lake Road',
      assigneeId: business.manager.user.id,
    });
});

test('a manager invites and disables staff, then signs out', async ({ business, openApp }) => {
  const page = await openApp(business.manager, '/me');
  await page.getByRole('button', { name: 'Store staff' }).tap();
  await button(page, 'Disable').tap();
  await button(page.getByRole('alertdialog'), 'Disable').tap();
  await expect(button(page, 'Enable')).toBeVisible();
  await expect(business.sales.listLeads()).rejects.toMatchObject({ problem: { status: 401 } });

  await button(page, 'Invite a colleague').tap();
  await button(page, 'Create invite code').tap();
  const code = await page.getByTestId('invite-code').innerText();
  const { user } = await business.joinWith({ code }, 'New Colleague');
  expect(user).toMatchObject({ role: 'salesperson', orgId: business.store.id });

  await page.goto('/app/me');
  await button(page, 'Sign out').tap();
  await expect(button(page, 'Sign in')).toBeVisible();
});
