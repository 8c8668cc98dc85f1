import { expect, test } from './harness';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const statusOn = (page) => page.getByTestId('order-status');

async function takeStep(desk, name) {
  await button(desk, name).click();
  await button(desk.getByRole('dialog'), name).click();
  await expect(desk.getByRole('dialog')).toBeHidden();
}

test('Acceptance 8: Realtime status', async ({ business, openApp, openConsole }) => {
  const order = await business.orderIn('accepted');
  const desk = await openConsole(business.admin, `/orders/view?id=${order.id}`);
  const phone = await openApp(business.sales);
  await phone.getByRole('tab', { name: 'Orders' }).tap();
  await phone.getByRole('button', { name: order.number }).tap();
  const status = statusOn(phone).filter({ visible: true }).last();
  await expect(status).toHaveText('Accepted');

  await takeStep(desk, 'Start production');
  await expect(status).toHaveText('In production', { timeout: 5_000 });

  await takeStep(desk, 'Ship order');
  await button(phone, 'Mark installed').tap();
  await button(phone.getByRole('alertdialog'), 'Installed').tap();
  await expect(status).toHaveText('Installed');
  await expect(statusOn(desk)).toHaveText('Installed');
});

test('Acceptance 10: Cancel limit', async ({ business, openApp }) => {
  const shipped = await business.orderIn('shipped');
  const accepted = await business.orderIn('accepted');
  const phone = await openApp(business.manager, `/orders/${shipped.id}`);
  await expect(statusOn(phone)).toHaveText('Shipped');
  await expect(button(phone, 'Cancel order')).toHaveCount(0);
  const body = { status: 'cancelled', reason: 'Too late' } as const;
  await expect(
    business.manager.setOrderStatus({ params: { id: shipped.id }, body }),
  ).rejects.toMatchObject({ problem: { code: 'order_not_cancellable' } });

  await phone.goto(`/app/orders/${accepted.id}`);
  await button(phone, 'Cancel order').tap();
  await button(phone, 'Confirm cancellation').tap();
  await expect(phone.getByText('Fill this in.')).toBeVisible();
  await phone.getByLabel('Reason').fill('The customer moved house');
  await button(phone, 'Confirm cancellation').tap();
  await expect(statusOn(phone)).toHaveText('Cancelled');
  await expect(phone.getByText('The customer moved house')).toBeVisible();
});

test('Acceptance 11: BOM', async ({ business, openConsole }) => {
  const desk = await openConsole(business.admin, '/orders?status=submitted');
  await expect(desk.getByText('No orders in this status')).toBeVisible();
  const order = await business.orderIn('submitted', { widthMm: 1000, heightMm: 1000 });
  await desk.getByRole('link', { name: order.number }).click();
  await expect(desk.getByRole('img', { name: 'Drawing, 1000 × 1000 mm' })).toBeVisible();
  await expect(desk.getByText(order.customer.name)).toHaveCount(0);

  await button(desk, 'Accept order').click();
  const dialog = desk.getByRole('dialog');
  await dialog.getByLabel('Delivery date').fill('2001-01-01');
  await button(dialog, 'Accept order').click();
  await expect(dialog.getByText('Choose today or a later day.')).toBeVisible();
  await dialog.getByLabel('Delivery date').fill('2099-03-01');
  await button(dialog, 'Accept order').click();

  await expect(desk.getByRole('row', { name: 'Frame' })).toContainText('4.20 m');
  await expect(desk.getByText('2099-03-01')).toBeVisible();
});

test('a deposit becomes a refund when the factory declines', async ({
  business,
  openApp,
  openConsole,
}) => {
  const order = await business.orderIn('submitted');
  const phone = await openApp(business.manager, `/orders/${order.id}`);
  const save = async (amount) => {
    await phone.getByLabel('Amount').fill(amount);
    await button(phone, 'Save').tap();
  };
  await button(phone, 'Record payment').tap();
  await save('600');
  await expect(phone.getByText('Enter an amount above 0 and up to 500.00.')).toBeVisible();
  await save('200');
  await expect(phone.getByTestId('order-paid')).toContainText('¥200.00');
  await expect(phone.getByTestId('order-due')).toContainText('¥300.00');

  const desk = await openConsole(business.admin, `/orders/view?id=${order.id}`);
  await button(desk, 'Decline').click();
  await desk.getByLabel('Reason').fill('The profile is out of stock');
  await button(desk, 'Decline order').click();
  await expect(phone.getByText('The profile is out of stock')).toBeVisible();
  await expect(phone.getByTestId('order-refund-due')).toContainText('¥200.00');

  await button(phone, 'Record refund').tap();
  await save('200');
  await expect(phone.getByTestId('order-paid')).toContainText('¥0.00');
});
