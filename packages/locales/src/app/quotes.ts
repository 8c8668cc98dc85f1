import { defineMessages } from '../messages';

export const quotes = defineMessages({
  title: ['Quotes', '报价'],
  quote: ['Quote', '报价单'],
  search: ['Search by number, name or phone', '搜索单号、姓名或电话'],
  empty: ['No quotes yet — start one from a lead', '还没有报价，请从线索新建'],
  noMatch: [
    'No quotes match. Try another search or status.',
    '没有符合的报价，请更换关键词或状态。',
  ],
  goToLeads: ['Go to leads', '前往线索'],
  numberPending: ['Number pending', '单号待生成'],
  lineCount_one: ['{{count}} item', '{{count}} 项'],
  lineCount_other: ['{{count}} items', '{{count}} 项'],
  validUntil: ['Valid until {{day}}', '有效期至 {{day}}'],
  openLead: ['Open the lead', '查看线索'],
  line: {
    add: ['Add window or door', '添加门窗'],
    quantity: ['Qty {{qty}}', '{{qty}} 樘'],
    edit: ['Edit {{mark}}', '编辑 {{mark}}'],
    duplicate: ['Duplicate {{mark}}', '复制 {{mark}}'],
    delete: ['Delete {{mark}}', '删除 {{mark}}'],
    deleteWarning: [
      'Its drawing and site photos leave this quote.',
      '其大样图和现场照片将从本报价中移除。',
    ],
  },
  terms: {
    title: ['Discount and validity', '优惠与有效期'],
    cap: ['You can give up to {{max}}%.', '您最多可优惠 {{max}}%。'],
    note: ['Note to the customer', '给客户的备注'],
    apply: ['Apply', '确定'],
  },
  changes: {
    pending: [
      'These changes are only on this phone. Saving makes a new version and replaces the customer’s link.',
      '修改仅保存在本机。保存后将生成新版本，客户手中的链接随即失效。',
    ],
    overtaken: [
      'This quote was closed before your changes were saved, so they were not applied.',
      '您的修改保存前报价已确认或作废，修改未生效。',
    ],
    saveTitle: ['Replace the customer’s link?', '替换客户链接？'],
    saveWarning: [
      'The old link will stop showing prices. Share the new version afterwards.',
      '旧链接将不再显示价格，保存后请重新分享。',
    ],
    saveConfirm: ['Save new version', '保存新版本'],
    discard: ['Discard changes', '放弃修改'],
    discardConfirm: ['Discard', '放弃'],
    discardWarning: [
      'The quote stays as the customer last saw it.',
      '报价将保持客户上次看到的内容。',
    ],
  },
  repriced: [
    'List prices have changed. The total was {{total}} when this was last saved.',
    '价格表已调整，上次保存时总价为 {{total}}。',
  ],
  acceptedBy: ['Accepted by {{name}}, {{at}}', '{{name}} 已于 {{at}} 确认'],
  acceptedByStaff: ['Accepted on the customer’s behalf, {{at}}', '已于 {{at}} 代客户确认'],
  share: ['Share', '分享'],
  shareMessage: ['Your quote from {{store}}: {{total}}', '{{store}}为您报价：{{total}}'],
  link: ['Customer’s link', '客户链接'],
  copyLink: ['Copy link', '复制链接'],
  linkCopied: ['Link copied. Paste it to the customer.', '链接已复制，可粘贴发给客户。'],
  pdf: ['PDF', 'PDF'],
  accept: ['Accept for the customer', '代客户确认'],
  acceptWarning: [
    'Confirm that {{name}} has agreed to {{total}}. The quote cannot be edited afterwards.',
    '请确认{{name}}已同意总价 {{total}}，确认后报价不能再修改。',
  ],
  acceptConfirm: ['Accept', '确认报价'],
  void: ['Void quote', '作废报价'],
  voidWarning: [
    'The customer can no longer accept it. This cannot be undone.',
    '作废后客户无法确认，且不能恢复。',
  ],
  voidConfirm: ['Void', '作废'],
  convert: ['Convert to order', '转为订单'],
  viewOrder: ['View order', '查看订单'],
});
