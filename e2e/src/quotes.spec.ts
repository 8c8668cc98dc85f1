import type { Page } from '@playwright/test';
import { expect, test } from './harness';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const status = (page: Page) => page.getByTestId('quote-status').filter({ visible: true });
const total = (page: Page) => page.getByTestId('quote-total');

test('Acceptance 4: Discount cap', async ({ business, openApp }) => {
  const { id } = await business.draftQuote();
  const app = await openApp(business.sales, `/quotes/${id}`);
  const discount = app.getByRole('textbox', { name: 'Discount' });
  await button(app, 'Discount and validity').tap();

  await discount.fill('15');
  await button(app, 'Apply').tap();
  await expect(app.getByText('The maximum discount is 10%.')).toBeVisible();
  await expect(discount).toHaveValue('15');
  await expect(total(app)).toHaveText('¥500.00');

  await app.getByRole('button', { name: 'Close' }).last().tap();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).tap();
  await discount.fill('10');
  await button(app, 'Apply').tap();
  await expect(total(app)).toHaveText('¥450.00');
  await expect
    .poll(() => business.sales.getQuote({ params: { id } }))
    .toMatchObject({ discountPct: '10', total: '450.00' });
});

test('Acceptance 5: Share and accept', async ({ business, openApp, openPage }) => {
  const { id } = await business.draftQuote();
  const app = await openApp(business.sales, `/quotes/${id}`);
  await button(app, 'Share').tap();
  await expect(status(app)).toHaveText('Sent');
  await expect(button(app, 'Convert to order')).toBeDisabled();

  const customer = await openPage(await app.getByTestId('quote-link').innerText());
  await button(customer, 'Accept').tap();
  await expect(customer.getByRole('heading', { name: 'Quote accepted' })).toBeVisible();

  await expect(status(app)).toHaveText('Accepted');
  await expect(button(app, 'Convert to order')).toBeEnabled();
});

test('Acceptance 6: Version bump', async ({ business, openApp, openPage }) => {
  const { id, shareUrl } = await business.sentQuote();
  const app = await openApp(business.sales, `/quotes/${id}`);
  await button(app, 'Edit C1').tap();
  await app.getByRole('textbox', { name: 'Width' }).fill('2000');
  await button(app, 'Update line').tap();
  await expect(total(app)).toHaveText('¥1,000.00');

  // Until Save, the edit is only on the phone and the customer's link still holds.
  await app.reload();
  await expect(total(app)).toHaveText('¥1,000.00');
  const customer = await openPage(shareUrl);
  await expect(button(customer, 'Accept')).toBeVisible();

  await button(app, 'Save').tap();
  await button(app, 'Save new version').tap();
  await expect(status(app)).toHaveText('Draft');
  await expect(app.getByText('Version 2', { exact: true })).toBeVisible();
  await expect
    .poll(() => business.sales.getQuote({ params: { id } }))
    .toMatchObject({ version: 2, status: 'draft', total: '1000.00' });

  await customer.reload();
  await expect(
    customer.getByRole('heading', { name: 'This quote has been updated' }),
  ).toBeVisible();
  await expect(customer.getByText('¥')).toHaveCount(0);
});

test('Acceptance 7: Convert', async ({ business, openApp }) => {
  const { id, leadId } = await business.sentQuote();
  const app = await openApp(business.sales, `/quotes/${id}`);
  await button(app, 'Accept for the customer').tap();
  await button(app, 'Accept').tap();
  await button(app, 'Convert to order').tap();

  await expect(app).toHaveURL(/\/app\/orders\/./);
  await expect(app.getByText('Submitted').first()).toBeVisible();
  const { data: orders } = await business.sales.listOrders();
  expect(orders).toMatchObject([{ status: 'submitted', total: '500.00' }]);

  await app.goto(`/app/leads/${leadId}`);
  await expect(app.getByText('Won', { exact: true }).first()).toBeVisible();
});

test('lines changed offline are all in the link that is shared afterwards', async ({
  business,
  openApp,
}) => {
  const { id } = await business.draftQuote();
  const app = await openApp(business.sales, '/quotes');
  await app.getByRole('button', { name: /Li Na/ }).tap();
  await expect(total(app)).toHaveText('¥500.00');

  await app.context().setOffline(true);
  await button(app, 'Duplicate C1').tap();
  await button(app, 'Duplicate C2').tap();
  await button(app, 'Delete C3').tap();
  await button(app, 'Delete').tap();
  await expect(app.getByTestId('quote-line')).toHaveCount(2);
  await button(app, 'Share').tap();
  await expect(app.getByText('Offline — will be available when connected')).toBeVisible();

  await app.context().setOffline(false);
  await expect(async () => {
    await button(app, 'Share').tap();
    await expect(status(app)).toHaveText('Sent', { timeout: 3000 });
  }).toPass();
  const { shareToken: token } = await business.sales.getQuote({ params: { id } });
  const shared = await business.anonymous.getPublicQuote({ params: { token } });
  expect(shared.total).toBe('1000.00');
});

test('discarded changes leave a sent quote alone, and a void one is closed', async ({
  business,
  openApp,
}) => {
  const { id } = await business.sentQuote();
  const app = await openApp(business.sales, `/quotes/${id}`);
  await button(app, 'Duplicate C1').tap();
  await expect(total(app)).toHaveText('¥1,000.00');
  await button(app, 'Discard changes').tap();
  await button(app, 'Discard').tap();
  await expect(total(app)).toHaveText('¥500.00');
  await expect(status(app)).toHaveText('Sent');

  await button(app, 'Void quote').tap();
  await button(app, 'Void').tap();
  await expect(status(app)).toHaveText('Void');
  await expect(button(app, 'Share')).toBeDisabled();
  await expect(button(app, 'Edit C1')).toBeHidden();
});
