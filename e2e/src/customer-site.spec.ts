import { expect, PHONE, test } from './harness';

for (const javaScriptEnabled of [true, false]) {
  const phone = { ...PHONE, javaScriptEnabled };

  test.describe(`with scripts ${javaScriptEnabled ? 'on' : 'off'}`, () => {
    test('an enquiry becomes a lead of the chosen store', async ({ business, openPage }) => {
      const page = await openPage(`/m/${business.manufacturer.slug}`, phone);
      await page.getByRole('link', { name: business.store.name }).click();
      const send = page.getByRole('button', { name: 'Send enquiry' });
      await page.getByLabel('Your name').fill('王芳');
      await page.getByLabel('Phone').fill('12345');
      await page.getByLabel('Address').fill('翠苑 3 幢');
      await send.click();

      await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/11-digit/);
      await expect(page.getByRole('checkbox')).toHaveAccessibleDescription(/Tick the box/);
      await expect(page.getByLabel('Your name')).toHaveValue('王芳');
      expect((await business.manager.listLeads()).data).toEqual([]);

      await page.getByLabel('Phone').fill('138 0013 8000');
      await page.getByRole('checkbox').check();
      await send.click();

      await expect(page.getByText('Thank you, we have your enquiry')).toBeVisible();
      expect((await business.manager.listLeads()).data).toMatchObject([
        { name: '王芳', phone: '+8613800138000', address: '翠苑 3 幢', source: 'customer_page' },
      ]);
    });

    test('a quote is accepted in the chosen language', async ({ business, openPage }) => {
      const { id, shareToken } = await business.sentQuote();
      const page = await openPage(`/q/${shareToken}`, { ...phone, locale: 'zh-CN' });
      await expect(page.getByRole('button', { name: '确认报价' })).toBeVisible();
      await page.getByRole('button', { name: 'English' }).click();
      await expect(page.getByText('Seen from inside')).toBeVisible();
      await page.getByLabel('Your name').fill('Wang Fang');
      await page.getByRole('button', { name: 'Accept' }).click();

      await expect(page.getByRole('heading', { name: 'Quote accepted' })).toBeVisible();
      expect(await business.sales.getQuote({ params: { id } })).toMatchObject({
        status: 'accepted',
        acceptedByName: 'Wang Fang',
      });
    });
  });
}

test('an enquiry that cannot be sent stays as it was typed', async ({ business, openPage }) => {
  const page = await openPage(`/s/${business.store.slug}`);
  await page.getByLabel('Your name').fill('王芳');
  // Only the page's script moves the focus to a refused field, so it is running from here on.
  await expect(async () => {
    await page.getByRole('button', { name: 'Send enquiry' }).click();
    await expect(page.getByLabel('Phone')).toBeFocused({ timeout: 2000 });
  }).toPass();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send enquiry' }).click();

  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('王芳');
});

test('the link follows the order without a reload', async ({ business, openPage }) => {
  const { id, quoteId } = await business.orderIn('accepted');
  const { shareToken } = await business.sales.getQuote({ params: { id: quoteId } });
  const page = await openPage(`/q/${shareToken}`);
  await expect(page.getByTestId('order-status')).toHaveText('Accepted');

  await business.admin.setOrderStatus({ params: { id }, body: { status: 'in_production' } });
  await expect(page.getByTestId('order-status')).toHaveText('In production');
  await business.admin.setOrderStatus({ params: { id }, body: { status: 'shipped' } });
  await expect(page.getByTestId('order-status')).toHaveText('Shipped');
});

test('a dead link says why, shows no price and stays private', async ({ business, openPage }) => {
  const { id, shareToken } = await business.sentQuote();
  await business.sales.voidQuote({ params: { id } });
  const page = await openPage('/q/no-such-token', { ...PHONE, javaScriptEnabled: false });
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible();

  const response = await page.goto(`/q/${shareToken}`);
  await expect(page.getByRole('heading', { name: 'This quote has been withdrawn' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Call the store' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('¥');
  expect(response.headers()).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
});
