/** What stores call each column, best match first, without spaces or punctuation. */
const HEADINGS = {
  name: [
    /^(name|姓名|客户姓名|客户名称|客户名|业主姓名|顾客姓名|(customer|client|contact|full|lead)name)$/,
    /^(客户|业主|顾客|联系人|名字|称呼|customer|client|contact)$/,
  ],
  phone: [
    /^(客户|业主|联系|联系人)?(手机|手机号|手机号码)1?$|^(mobile|cell)(phone)?(number|no)?$/,
    /^(客户|业主|联系|联系人)?(电话|电话号码|号码)1?$|^(customer|contact)?(phone|tel|telephone)(number|no)?1?$/,
    /^(联系方式|contactnumber)$/,
  ],
  address: [/^(客户|安装|详细|联系|家庭)?(地址|住址)$|^address$/],
  estate: [/^(小区|楼盘)(名称)?$|^estate$/],
  wechatId: [/^微信号?$|^wechat(id)?$/],
  notes: [/^(备注|需求|说明|notes?|remarks?|comments?)$/],
};

export type Column = keyof typeof HEADINGS;
export type Cells = Record<Column, string>;

const COLUMNS = Object.keys(HEADINGS) as Column[];

/** `"*手机号（必填）"` → `"手机号"`. */
const bare = (heading: string) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\d]/gu, '');

function positionOf(column: Column, row: string[]): number {
  const headings = row.map(bare);
  const positions = HEADINGS[column].map((pattern) =>
    headings.findIndex((heading) => pattern.test(heading)),
  );
  return positions.find((position) => position >= 0) ?? -1;
}

export const isHeadingRow = (row: string[]): boolean =>
  positionOf('phone', row) >= 0 && positionOf('name', row) >= 0;

/** Reads rows by the given headings. A column that the file lacks is empty. */
export function cellsUnder(headings: string[]): (row: string[]) => Cells {
  const positions = COLUMNS.map((column) => [column, positionOf(column, headings)] as const);
  return (row) =>
    Object.fromEntries(
      positions.map(([column, position]) => [column, row[position]?.trim() ?? '']),
    ) as Cells;
}
