import { expect, test } from './harness';

test('the first page leads to the store app and the console', async ({ openPage }) => {
  const page = await openPage('/');
  await expect(page.getByRole('link', { name: /Store app/ })).toHaveAttribute('href', '/app');
  await page.getByRole('link', { name: /Manufacturer console/ }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('each role signs in to its own client', async ({ business, openApp, openConsole }) => {
  await expect(await openApp(business.sales)).toHaveURL(/\/app\/leads/);
  const desk = await openConsole(business.admin);
  await expect(desk.getByText('Clearview Windows').first()).toBeVisible();
});

test('scripts are compressed and kept for good, pages are checked each time', async ({
  request,
}) => {
  const page = await request.get('/app/leads');
  expect(page.headers()['cache-control']).toContain('max-age=0');
  const script = await request.get(/src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect(script.headers()['cache-control']).toContain('immutable');
  expect(script.headers()['content-encoding']).toMatch(/br|gzip/);
});

test('the API description lists the API and none of the pages', async ({ request }) => {
  const { paths } = await (await request.get('/api/v1/openapi.json')).json();
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/auth/login', '/api/v1/leads']));
  expect(Object.keys(paths).filter((path) => /^\/(app|console|q)\b/.test(path))).toEqual([]);
});
