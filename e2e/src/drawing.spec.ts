import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { type Business, expect, test as base } from './harness';

/** `editor` is the drawing screen, reached from a new lead. */
const test = base.extend<{ editor: Page }>({
  async editor({ business, openApp }, use) {
    const lead = await business.addLead();
    const page = await openApp(business.sales, `/leads/${lead.id}`);
    await press(page, 'New quote');
    await use(page);
  },
});

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).tap();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const pane = (page: Page, name: string) => page.getByRole('radio', { name: `Pane ${name}` });

async function syncedLines({ sales }: Business) {
  const [summary] = (await sales.listQuotes({ query: {} })).data;
  return summary ? (await sales.getQuote({ params: { id: summary.id } })).lines : [];
}

const FINGER_REST_MS = 300;

async function dragByTouch(page: Page, name: string, pixels: number) {
  const box = await page.getByRole('radio', { name }).boundingBox();
  const at = (share: number) => [
    { x: box.x + box.width / 2 + pixels * share, y: box.y + box.height / 2 },
  ];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
  }
  // A finger that lifts while moving is a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(FINGER_REST_MS);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Acceptance 2: Quick quote', async ({ editor, business }) => {
  await field(editor, 'Width').fill('800');
  await field(editor, 'Height').fill('900');
  await expect(editor.getByTestId('drawing-price')).toHaveText('¥500.001.00 m² (minimum)');
  await press(editor, 'Add to quote');

  await expect(editor.getByTestId('quote-line')).toContainText('1.00 m²');
  await expect(editor.getByTestId('quote-line')).toContainText('¥500.00');
  await expect
    .poll(() => syncedLines(business))
    .toMatchObject([
      { qty: 1, areaM2: '1.00', linePrice: '500.00', design: { widthMm: 800, heightMm: 900 } },
    ]);
});

test('Acceptance 3: Bad size', async ({ editor, business }) => {
  await field(editor, 'Width').fill('250');
  await press(editor, 'Add to quote');

  await expect(editor.getByText('Enter a size from 300 to 6000 mm.')).toBeVisible();
  await expect(field(editor, 'Width')).toHaveValue('250');
  await expect(editor.getByTestId('quote-line')).toHaveCount(0);
  expect(await syncedLines(business)).toEqual([]);

  await field(editor, 'Width').clear();
  await field(editor, 'Width').pressSequentially('7000');
  await expect(pane(editor, '1: Fixed, 1500 × 1500')).toBeVisible();

  await field(editor, 'Width').fill('2500');
  await press(editor, 'Add to quote');
  await expect.poll(() => syncedLines(business)).toMatchObject([{ design: { widthMm: 2500 } }]);
});

test('a divider is dragged to the limit, undone in one step and removed', async ({ editor }) => {
  await press(editor, '2 columns');
  await dragByTouch(editor, 'Vertical divider at 750', -150);
  await expect(pane(editor, '1: Fixed, 200 × 1500')).toBeVisible();
  // The refusal is a toast, which a slow machine may miss. Asking again changes nothing.
  await expect(async () => {
    await press(editor, '2 columns');
    const refusal = editor.getByText('A pane must be at least 200 mm on each side.');
    await expect(refusal).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });

  await press(editor, 'Undo');
  await expect(pane(editor, '1: Fixed, 750 × 1500')).toBeVisible();
  await press(editor, 'Redo');
  await editor.getByRole('radio', { name: 'Vertical divider at 200' }).tap();
  await press(editor, 'Remove divider');
  await expect(pane(editor, '1: Fixed, 1500 × 1500')).toBeVisible();
});

test('a drawing with a photo survives a restart and reaches the server whole', async ({
  editor,
  business,
}) => {
  await press(editor, '2 columns');
  await pane(editor, '2').tap();
  await editor.getByRole('radio', { name: 'Casement right', exact: true }).tap();
  await press(editor, 'Opens inward');
  await field(editor, 'Pane width').fill('600');
  await press(editor, 'White');
  await field(editor, 'Room').fill('主卧');
  await field(editor, 'Quantity').fill('2');
  const wall = sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'tan' } });
  const chooser = editor.waitForEvent('filechooser');
  await press(editor, 'Library');
  await (
    await chooser
  ).setFiles({ name: 'wall.jpg', mimeType: 'image/jpeg', buffer: await wall.jpeg().toBuffer() });
  await expect(editor.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();

  await editor.reload();
  await expect(editor.getByText('Your unfinished drawing is back.')).toBeVisible();
  await expect(editor.getByTestId('drawing-price')).toContainText('¥3,150.00');
  await press(editor, 'Add to quote');

  const panes = [
    { w: 900, opening: 'fixed' },
    { w: 600, opening: 'casement_right', swing: 'in' },
  ];
  await expect
    .poll(() => syncedLines(business))
    .toMatchObject([
      {
        room: '主卧',
        qty: 2,
        linePrice: '3150.00',
        design: { colour: 'White', panes, photoKeys: [expect.any(String)] },
      },
    ]);
});
