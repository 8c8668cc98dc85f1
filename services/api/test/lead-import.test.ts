import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startTestServer } from './server';

let server;
let business;

beforeAll(async () => {
  server = await startTestServer();
  business = await server.openBusiness();
}, 120_000);
afterAll(() => server.close());

const preview = async (content, user = business.manager) =>
  (await user.importLeads({ file: new Blob([content]), query: { dryRun: 'true' } })).rows;

const CSV = '姓名,电话\r\n张伟,13123456789\r\n';
const zhangWei = { name: '张伟', phone: '+8613123456789' };

it.each([
  ['UTF-8', CSV, 2],
  ['GBK', iconv.encode(CSV, 'gbk'), 2],
  ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(',', '\t'), 'utf16le', { addBOM: true }), 2],
  ['a title and semicolons', '客户名单\n\n*客户姓名;手机号（必填）\n;\n张伟;131 2345 6789', 5],
  ['English headings in another order', 'No.,Phone Number,Name\n1,13123456789.0,张伟', 2],
  ['a phone kept as text by a formula', '姓名,电话\n张伟,="13123456789"', 2],
])('reads a file in %s', async (_, content, row) => {
  expect(await preview(content)).toEqual([{ row, ...zhangWei }]);
});

it('reads a workbook with empty rows and phones stored as numbers', async () => {
  const sheet = [[null], ['姓名', '电话'], [null], ['张伟', 13123456789]];
  expect(await preview(await writeWorkbook(sheet).toBuffer())).toEqual([{ row: 4, ...zhangWei }]);
});

it('says by row what is wrong', async () => {
  const rows = await preview(`${CSV}李娜,1.38E+10\n,13800138000\n王芳,12345\n老张,+86 13123456789`);
  expect(rows.map(({ row, error }) => [row, error])).toEqual([
    [2, undefined],
    [3, expect.stringContaining('lost its digits')],
    [4, 'Name: Fill this in.'],
    [5, expect.stringContaining('11-digit')],
    [6, 'Row 2 has the same phone.'],
  ]);
});

it.each([
  ['headings_not_found', 422, '张伟,13123456789'],
  ['not_a_spreadsheet', 422, 'PK\u0003\u0004 cut off'],
  ['unclosed_quote', 422, `${CSV}"李娜,13800138000\r\n王芳,13900139000`],
  ['too_many_rows', 413, CSV + '张伟,13123456789\r\n'.repeat(20_000)],
])('refuses a whole file as %s', async (code, status, content) => {
  await expect(preview(content)).rejects.toMatchObject({ problem: { code, status } });
});

it('is for managers only', async () => {
  await expect(preview(CSV, business.sales)).rejects.toMatchObject({ problem: { status: 403 } });
});

it('saves good rows once, however often the file is sent', async () => {
  const { manager } = await server.openBusiness();
  const content = '姓名,电话,地址\n张伟,13123456789,"万科城 3栋,1202"\n李娜,12345,';
  await preview(content, manager);
  expect((await manager.listLeads()).data).toEqual([]);

  await Promise.all([1, 2].map(() => manager.importLeads({ file: new Blob([content]) })));
  expect((await manager.listLeads({ query: { q: 'zw' } })).data).toMatchObject([
    { ...zhangWei, address: '万科城 3栋,1202', status: 'new', assigneeId: null },
  ]);
}, 60_000);
