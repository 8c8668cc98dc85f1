import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { type Business, openBusiness, PASSWORD, type Person } from './business';
import { type Server, startServer } from './server';

export { expect };
export * from './business';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };

type OpenAs = (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;

interface Fixtures {
  business: Business;
  /** Starts a server of the test's own. Each call uses the same folder, which is empty at first. */
  startOwnServer: typeof startServer;
  /** A page in a browser of its own, a phone's unless told otherwise. An uncaught error in it fails the test. */
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  /** The store app on a phone, signed in, at a path below /app. */
  openApp: OpenAs;
  /** The console on a desktop, signed in, at a path below /console. */
  openConsole: OpenAs;
}

/** Fills in the sign-in form of the store app or the console, in either language. */
export async function signIn(page: Page, identifier: string, password = PASSWORD): Promise<void> {
  const passwordField = page.locator('input[type=password]');
  await page.getByLabel(/Phone or e-mail|手机号或邮箱/).fill(identifier);
  await passwordField.fill(password);
  await page.getByRole('button', { name: /^(Sign in|登录)$/ }).click();
  await expect(passwordField).toBeHidden();
}

const signingInAt =
  (openPage: Fixtures['openPage'], root: string, device: BrowserContextOptions): OpenAs =>
  async ({ identifier }, path, options) => {
    const page = await openPage(root, { ...device, ...options });
    await signIn(page, identifier);
    if (path) await page.goto(root + path);
    return page;
  };

export const test = base.extend<Fixtures>({
  business: async ({ baseURL }, use) => use(await openBusiness(baseURL ?? '')),
  async startOwnServer({ browserName }, use) {
    const dataDir = await mkdtemp(join(tmpdir(), `windoor-${browserName}-`));
    const servers: Server[] = [];
    await use(async (args, settings) => {
      const server = await startServer(['--data', dataDir, ...args], settings);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
    await rm(dataDir, { recursive: true });
  },
  async openPage({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (url, options = PHONE) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  openApp: ({ openPage }, use) => use(signingInAt(openPage, '/app', PHONE)),
  openConsole: ({ openPage }, use) => use(signingInAt(openPage, '/console', DESKTOP)),
});
