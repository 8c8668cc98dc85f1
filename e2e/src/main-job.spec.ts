import type { Page } from '@playwright/test';
import { DESKTOP, expect, PASSWORD, test } from './harness';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Screens further down the app's stack stay in the page, hidden. */
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function fillAccount(page: Page, name: string, identifier: string) {
  await fill(page, 'Your name', name);
  await fill(page, 'Phone or e-mail', identifier);
  await fill(page, 'Password', PASSWORD);
}

test('from an empty database to an order in production', async ({ startOwnServer, openPage }) => {
  test.slow();
  const server = await startOwnServer([]);
  const desk = await openPage(/\S+setup\?token=\S+/.exec(server.output)[0], DESKTOP);
  const phone = await openPage(`${server.url}/app`);

  const inviteCode = await test.step('the manufacturer sets up', async () => {
    await fill(desk, 'Manufacturer name', 'Clearview Windows');
    await press(desk, 'Continue');
    await fillAccount(desk, 'Ada', 'ada@example.test');
    await press(desk, 'Continue');
    await fill(desk, 'Store name', 'Riverside Store');
    await press(desk, 'Finish set-up');
    const code = await desk.getByLabel('Invite code', { exact: true }).innerText();
    await desk.getByRole('link', { name: 'Open the console' }).click();
    return code;
  });

  await test.step("the store's manager joins", async () => {
    await press(phone, 'Create an account');
    await fillAccount(phone, 'Max', '138 0013 8000');
    await press(phone, 'Create account');
    await fill(phone, 'Invite code', inviteCode);
    await press(phone, 'Join');
    await expect(phone.getByText('No leads yet — add one')).toBeVisible();
  });

  await test.step('a lead gets a drawing and a quote', async () => {
    await phone.getByRole('button', { name: 'Add a lead' }).first().tap();
    await fill(phone, 'Name', 'Li Na');
    await fill(phone, 'Phone', '139 1234 5678');
    await press(phone, 'Save');
    await press(phone, 'New quote');
    await fill(phone, 'Width', '2000');
    await fill(phone, 'Height', '1500');
    await phone.getByRole('button', { name: /Thermal break 70/ }).tap();
    await press(phone, 'Add to quote');
    await expect(shown(phone, 'quote-total')).toHaveText('¥2,040.00');
    await press(phone, 'Share');
  });

  const customer = await openPage(await shown(phone, 'quote-link').innerText());
  await test.step('the customer accepts and the store orders', async () => {
    await press(customer, 'Accept');
    await expect(shown(phone, 'quote-status')).toHaveText('Accepted');
    await press(phone, 'Convert to order');
    await expect(shown(phone, 'order-status')).toHaveText('Submitted');
  });

  await test.step('the factory starts, and everyone sees it', async () => {
    await desk
      .getByRole('navigation')
      .getByRole('link', { name: /orders/i })
      .click();
    await desk.getByRole('link', { name: /^D\d+/ }).click();
    for (const name of ['Accept order', 'Start production']) {
      await press(desk, name);
      await desk.getByRole('dialog').getByRole('button', { name }).click();
    }
    await expect(shown(phone, 'order-status')).toHaveText('In production');
    await expect(shown(customer, 'order-status')).toHaveText('In production');
  });
});
