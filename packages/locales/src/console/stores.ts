import { defineMessages } from '../messages';

export const stores = defineMessages({
  description: ['The stores that sell your series.', '销售贵厂产品的门店。'],
  add: ['New store', '新建门店'],
  name: ['Store name', '门店名称'],
  city: ['City', '城市'],
  address: ['Address', '地址'],
  phone: ['Phone', '电话'],
  contactHint: [
    'Only the name is required. Customers see these details.',
    '仅门店名称必填，这些信息会向客户展示。',
  ],
  manager: ['Manager', '店长'],
  joined: ['Joined', '已加入'],
  customerPage: ['Customer page', '客户咨询页'],
  inviteManager: ['Invite manager', '邀请店长'],
  inviteHint: [
    'Send this code to the manager of {{store}}. They create an account at {{address}} and enter it.',
    '请将邀请码发给{{store}}的店长，在 {{address}} 注册后输入即可加入。',
  ],
  admins: ['Admins', '厂家管理员'],
  inviteAdmin: ['Invite admin', '邀请管理员'],
  adminInviteHint: [
    'Your colleague creates an account at {{address}} and enters this code.',
    '请同事在 {{address}} 注册后输入此邀请码。',
  ],
  disable: ['Disable', '停用'],
  enable: ['Enable', '启用'],
  disabled: ['Disabled', '已停用'],
  you: ['You', '本人'],
});
