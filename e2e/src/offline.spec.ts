import { expect, signIn, test } from './harness';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const visible = (locator) => locator.filter({ visible: true });

async function addLead(page, name) {
  await button(page, 'Add a lead').first().tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Phone', { exact: true }).fill('138 0013 8000');
  await button(page, 'Save').tap();
  await expect(button(page, 'New quote')).toBeVisible();
}

async function goOffline(page) {
  await expect(page.getByText('No leads yet — add one')).toBeVisible();
  // The price list has to be on the device before the signal goes.
  await page.waitForFunction(() => {
    const stored = JSON.stringify({ ...globalThis.localStorage });
    return stored.includes('listSeries') && stored.includes('listServices');
  });
  await page.context().setOffline(true);
  await expect(visible(page.getByText('Offline', { exact: true }))).toBeVisible();
}

test('Acceptance 9: Offline draft', async ({ business, openApp }) => {
  const page = await openApp(business.sales);
  const context = page.context();
  await goOffline(page);

  await addLead(page, '王女士');
  await button(page, 'New quote').tap();
  await page.getByLabel('Width', { exact: true }).fill('1500');
  await page.getByLabel('Height', { exact: true }).fill('1450');
  await button(page, 'Add to quote').tap();
  await expect(page.getByTestId('quote-total')).toHaveText('¥1,090.00');
  await button(page, 'Share').tap();
  await expect(page.getByText('Offline — will be available when connected')).toBeVisible();

  // A phone has the app's files already, so only they load while it restarts without a signal.
  const apiCalls = /\/(api|auth)\//;
  await context.route(apiCalls, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('quote-total')).toHaveText('¥1,090.00');
  await expect(visible(page.getByText('Offline · 2 changes kept on this device'))).toBeVisible();
  expect((await business.sales.listQuotes()).data).toEqual([]);

  await context.setOffline(true);
  await context.unroute(apiCalls);
  await context.setOffline(false);
  await expect(page.getByText(/^Offline|Not synced/)).toHaveCount(0);
  const quotes = (await business.sales.listQuotes()).data;
  expect(quotes).toMatchObject([{ customerName: '王女士', status: 'draft', total: '1090.00' }]);
  expect((await business.sales.listLeads()).data).toMatchObject([{ status: 'measured' }]);
  await expect(visible(page.getByText(quotes[0].number))).toBeVisible();
});

test('unsent work waits for its own user across a sign-out', async ({ business, openApp }) => {
  const page = await openApp(business.sales);
  await goOffline(page);
  await addLead(page, '李先生');
  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Me' }).tap();
  await button(page, 'Sign out').tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, business.manager.identifier);
  await expect(page.getByText('No leads yet — add one')).toBeVisible();
  await page.getByRole('tab', { name: 'Me' }).tap();
  await button(page, 'Sign out').tap();

  await signIn(page, business.sales.identifier);
  await expect(page.getByTestId('lead-row')).toContainText('李先生');
  await expect
    .poll(async () => (await business.sales.listLeads()).data)
    .toMatchObject([{ name: '李先生', assigneeId: business.sales.user.id }]);
});

test('a draft that a colleague changed meanwhile is kept as a new quote', async ({
  business,
  openApp,
}) => {
  const quote = await business.draftQuote({ widthMm: 1000, heightMm: 1000, qty: 1 });
  const page = await openApp(business.sales, `/quotes/${quote.id}`);
  await expect(page.getByTestId('quote-total')).toHaveText('¥500.00');
  await button(page, 'Add window or door').tap();
  await page.getByLabel('Width', { exact: true }).fill('2000');
  await page.getByLabel('Height', { exact: true }).fill('1000');
  await page.context().setOffline(true);
  await button(page, 'Add to quote').tap();
  await expect(page.getByTestId('quote-total')).toHaveText('¥1,500.00');

  const { id, leadId, lines, revision } = quote;
  const theirs = { leadId, lines, discountPct: '10', baseRevision: revision };
  await business.manager.saveQuote({ params: { id }, body: theirs });
  await page.context().setOffline(false);
  await expect(visible(page.getByText('1 change needs attention'))).toBeVisible();
  await button(page, 'View').tap();
  await button(page, 'Keep mine as a new quote').tap();

  await expect
    .poll(async () => (await business.sales.listQuotes()).data.map(({ total }) => total))
    .toEqual(['1500.00', '450.00']);
});
