import { DESKTOP, expect, newAccount, PASSWORD, test } from './harness';
import { takeSetupToken } from './harness/setup-links';

test('a series made in the console is quoted, and its materials appear on acceptance', async ({
  business,
  openConsole,
}) => {
  const page = await openConsole(business.admin, '/series');
  await page.getByRole('link', { name: 'New series' }).click();
  await page.getByLabel('Series name').fill('Alpine 90');
  await page.getByLabel('Price (¥/m²)').fill('688.805');
  await page.getByLabel('Fitting gap').fill('ten');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Price (¥/m²)')).toHaveAccessibleDescription(/at most 2 decimals/);
  await expect(page.getByLabel('Fitting gap')).toHaveAccessibleDescription('Enter a whole number.');
  await expect(page.getByLabel('Colour name')).toHaveAccessibleDescription('Fill this in.');

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([asked, page.evaluate(() => history.back())]);

  await page.getByLabel('Price (¥/m²)').fill('688.80');
  await page.getByLabel('Fitting gap').fill('10');
  await page.getByLabel('Colour name').fill('Grey');
  await page.getByLabel('Surcharge for Casement left').fill('450');
  await page.getByRole('button', { name: 'Add material' }).click();
  await page.getByLabel('Material', { exact: true }).fill('Gasket');
  await page.getByLabel('Waste %').fill('5');
  // 2.18 m² × 688.80 + 450, and 5.90 m + 5%.
  const sample = page.getByRole('region', { name: 'Sample window' });
  await expect(sample).toContainText('¥1,951.58');
  await expect(sample).toContainText('6.20 m');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('row', { name: /Alpine 90/ })).toContainText('¥688.80');

  const { sales, admin } = business;
  const seriesId = (await sales.listSeries()).find(({ name }) => name === 'Alpine 90').id;
  const { id, leadId, revision, lines } = await business.draftQuote();
  const line = { ...lines[0], design: { ...lines[0].design, seriesId } };
  const params = { id };
  await sales.saveQuote({
    params,
    body: { leadId, discountPct: '0', baseRevision: revision, lines: [line] },
  });
  await sales.shareQuote({ params, body: { expectedTotal: '688.80' } });
  await sales.acceptQuote({ params, body: { version: 1 } });
  const order = await sales.convertQuote({ params, body: {} });
  await admin.setOrderStatus({ params: { id: order.id }, body: { status: 'accepted' } });
  await page.goto(`/console/orders/view?id=${order.id}`);
  await expect(page.getByRole('row', { name: /Gasket/ })).toContainText('4.20');
});

test('a copy leaves its original alone, which can then be retired', async ({
  business,
  openConsole,
}) => {
  const page = await openConsole(business.admin, '/series');
  await page.getByRole('link', { name: 'Copy' }).click();
  await page.getByRole('region', { name: 'Colours' }).getByLabel('Remove row 1').click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Plain 70', exact: true }).click();
  await page.getByLabel('On sale').uncheck();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Retired')).toBeVisible();
  expect(await business.admin.listSeries()).toMatchObject([
    {
      name: 'Plain 70 (copy)',
      active: true,
      colours: ['White'],
      bomItems: [{ material: 'Frame' }],
    },
    {
      name: 'Plain 70',
      active: false,
      colours: ['Grey', 'White'],
      bomItems: [{ material: 'Frame' }],
    },
  ]);
});

test('the wizard explains a mistake, keeps what was typed and works once', async ({
  business,
  openPage,
}) => {
  const link = `/console/setup?token=${takeSetupToken()}`;
  const page = await openPage('/health', DESKTOP);
  // Learning that nobody is signed in must not drop the link's check, which may answer later.
  const signedOut = page.waitForResponse('**/api/v1/me');
  await page.route('**/api/v1/setup/*', (route) => signedOut.then(() => route.continue()), {
    times: 1,
  });
  await page.goto(link);
  const next = page.getByRole('button', { name: 'Continue' });
  await next.click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await page.getByLabel('Manufacturer name').fill('Northlight');
  await expect(page.getByText('Fill this in.')).toBeHidden();
  await next.click();
  await page.getByLabel('Your name').fill('Owner');
  await page.getByLabel('Phone or e-mail').fill(business.admin.identifier);
  await page.getByLabel('Password').fill(PASSWORD);
  await next.click();
  await page.getByLabel('Store name').fill('Harbour');
  await page.getByRole('button', { name: 'Finish set-up' }).click();

  await expect(page.getByLabel('Phone or e-mail')).toHaveAccessibleDescription(
    /already has an account/,
  );
  await page.getByLabel('Phone or e-mail').fill(newAccount('Owner').identifier);
  await next.click();
  await page.getByRole('button', { name: 'Finish set-up' }).click();
  await expect(page.getByLabel('Invite code')).toHaveText(/^\w{4}-\w{4}-\w{4}$/);
  await page.getByRole('link', { name: 'Open the console' }).click();
  await expect(page.getByRole('row', { name: /Harbour/ })).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('two admins cannot silently overwrite a price, and leaving asks first', async ({
  business,
  openConsole,
}) => {
  const first = await openConsole(business.admin, '/prices');
  const second = await openConsole(business.admin, '/prices');
  const priceOn = (page) => page.getByLabel('Plain 70: Price');
  await priceOn(second).fill('700');
  await priceOn(first).fill('600');
  await priceOn(first).press('Enter');
  await expect(priceOn(first)).toHaveValue('600.00');

  await second.getByRole('button', { name: 'Save' }).click();
  await expect(second.getByText('Someone else has changed this')).toBeVisible();
  const asked = new Promise((resolve) =>
    second.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.message()))),
  );
  await second.getByRole('link', { name: 'Stores' }).click();
  expect(await asked).toBe('Leave without saving your changes?');
  await expect(priceOn(second)).toHaveValue('700');

  await second.getByRole('button', { name: 'Cancel' }).click();
  await expect(priceOn(second)).toHaveValue('600.00');
  expect(await business.admin.listSeries()).toMatchObject([
    { unitPricePerM2: '600.00', bomItems: [{ material: 'Frame' }] },
  ]);
});

test("a new store's manager and a second admin join with their codes", async ({
  business,
  openConsole,
  openPage,
}) => {
  const page = await openConsole(business.admin, '/stores');
  await page.getByRole('button', { name: 'New store' }).click();
  await page.getByLabel('Store name').fill('Lakeside');
  await page.getByRole('button', { name: 'Save' }).click();
  const store = page.getByRole('row', { name: /Lakeside/ });
  await store.getByRole('button', { name: 'Invite manager' }).click();
  const managerCode = await page.getByLabel('Invite code').innerText();
  await page.keyboard.press('Escape');
  await business.joinWith({ code: managerCode }, 'Lakeside manager');
  await page.reload();
  await expect(store).toContainText('Joined');

  await page.getByRole('button', { name: 'Invite admin' }).click();
  const adminCode = await page.getByLabel('Invite code').innerText();
  await page.keyboard.press('Escape');
  const account = newAccount('Second admin');
  const colleague = await openPage('/console/register', DESKTOP);
  await colleague.getByLabel('Your name').fill(account.displayName);
  await colleague.getByLabel('Phone or e-mail').fill(account.identifier);
  await colleague.getByLabel('Password').fill(account.password);
  await colleague.getByRole('button', { name: 'Create account' }).click();
  await colleague.getByLabel('Invite code').fill(adminCode);
  await colleague.getByRole('button', { name: 'Join' }).click();
  await expect(colleague.getByRole('heading', { name: 'Cockpit' })).toBeVisible();

  await page.getByRole('button', { name: 'Disable' }).click();
  await expect(colleague.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test("an order shows live in the cockpit and in Sales, and scores the store's health", async ({
  business,
  openApp,
  openConsole,
}) => {
  const cockpit = await openConsole(business.admin, '/');
  const revenue = cockpit.getByRole('region', { name: 'Revenue', exact: true });
  await expect(revenue).toContainText('¥0.00');
  const sales = await openApp(business.sales, '/sales');
  await expect(sales.getByText('Nothing here yet')).toBeVisible();

  await business.orderIn('submitted', { widthMm: 1000, heightMm: 1000, qty: 3 });
  await expect(revenue).toContainText('¥1,500.00');
  await expect(sales.getByText('¥1,500.00')).toBeVisible();
  await expect(sales.getByLabel(/^Revenue\..*: 1500$/).first()).toBeVisible();

  await cockpit.keyboard.press('Control+k');
  await cockpit.getByRole('combobox').fill('health');
  await cockpit.keyboard.press('Enter');
  await expect(cockpit.getByRole('row', { name: /1 of 1 leads won/ })).toContainText('70');

  const phone = await openApp(business.admin, '/mfr/cockpit');
  await expect(phone.getByText('¥1,500.00').first()).toBeVisible();
  await phone.getByRole('tab', { name: /health/i }).click();
  await expect(phone.getByText('1 of 1 leads won')).toBeVisible();
});
