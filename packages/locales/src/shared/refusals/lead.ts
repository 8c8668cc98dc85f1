import { defineMessages } from '../../messages';

export const leadRefusals = defineMessages({
  not_your_lead: ['This customer is assigned to a colleague.', '该客户由其他同事负责。'],
  only_manager_assigns: [
    'Only a manager assigns leads to others.',
    '只有店长可以把线索分配给他人。',
  ],
  lead_status_is_automatic: [
    'Sharing a quote or creating an order sets this status.',
    '该状态在分享报价或下单时自动更新。',
  ],
  lead_is_won: ['This lead has an order, so it stays won.', '该线索已有订单，状态保持为已成交。'],
  reason_required: ['Give a reason.', '请填写原因。'],
  not_a_spreadsheet: [
    'This file cannot be read. Save it as xlsx or CSV.',
    '无法读取该文件，请另存为 xlsx 或 CSV。',
  ],
  headings_not_found: [
    'No row has both the headings “Name” and “Phone”. Add them, and save as xlsx or CSV.',
    '未找到同时含“姓名”和“电话”的表头，请添加后另存为 xlsx 或 CSV。',
  ],
  unclosed_quote: [
    'A quotation mark in row {{row}} is out of place. Remove it or close it.',
    '第 {{row}} 行的引号不成对，请删除或补全。',
  ],
  too_many_rows: ['Import at most {{max}} rows at a time.', '每次最多导入 {{max}} 行。'],
});
