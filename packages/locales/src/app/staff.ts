import { defineMessages } from '../messages';

export const staff = defineMessages({
  me: {
    title: ['Me', '我的'],
    store: ['Store', '门店'],
    manufacturer: ['Manufacturer', '厂家'],
    sync: ['Sync', '数据同步'],
    syncHint: ['Work saved on this device', '保存在本机的内容'],
    signOut: ['Sign out', '退出登录'],
  },
  title: ['Store staff', '门店员工'],
  hint: ['Invite or disable colleagues', '邀请或停用员工'],
  disabled: ['Disabled', '已停用'],
  disable: ['Disable', '停用'],
  enable: ['Enable', '启用'],
  confirmDisable: ['Disable {{name}}?', '停用{{name}}？'],
  disableEffect: [
    'They are signed out at once. Their leads stay in the store, and you can enable them again.',
    '该员工将立即退出登录。其线索保留在本店，之后可重新启用。',
  ],
  invite: {
    title: ['Invite a colleague', '邀请员工'],
    role: ['They will join as', '加入后的角色'],
    create: ['Create invite code', '生成邀请码'],
    howToUse: [
      'They register in the app, then enter this code. It works once, until {{until}}, and is not shown again.',
      '对方在应用中注册后输入此邀请码即可加入。邀请码仅能使用一次，{{until}} 前有效，关闭后不再显示。',
    ],
  },
});
