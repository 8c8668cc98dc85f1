import { defineMessages } from '../messages';

export const leadFiles = defineMessages({
  column: {
    name: ['Name', '姓名'],
    phone: ['Phone', '电话'],
    address: ['Address', '地址'],
    estate: ['Estate', '小区'],
    wechatId: ['WeChat', '微信'],
    notes: ['Notes', '备注'],
  },
  fault: ['{{column}}: {{message}}', '{{column}}：{{message}}'],
  digitsLost: [
    'The spreadsheet shortened this phone and lost its digits. Format the column as text and enter it again.',
    '电话被表格转成科学计数法，号码已丢失。请将该列设为文本后重新填写。',
  ],
  repeatsRow: ['Row {{row}} has the same phone.', '与第 {{row}} 行电话重复。'],
  alreadyInStore: ['The store already has a lead with this phone.', '本店已有使用该电话的线索。'],
});
