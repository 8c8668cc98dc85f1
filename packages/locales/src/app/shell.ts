import { defineMessages } from '../messages';

export const shell = defineMessages({
  tabs: {
    leads: ['Leads', '线索'],
    quotes: ['Quotes', '报价'],
    orders: ['Orders', '订单'],
    sales: ['Sales', '业绩'],
    cockpit: ['Cockpit', '驾驶舱'],
    health: ['Store health', '门店健康'],
    me: ['Me', '我的'],
  },
  tagline: ['Measure, draw and quote on site.', '上门量尺，现场画图，当场报价。'],
  identifier: ['Phone or e-mail', '手机号或邮箱'],
  password: ['Password', '密码'],
  signIn: ['Sign in', '登录'],
  signOut: ['Sign out', '退出登录'],
  register: {
    title: ['Create an account', '注册账号'],
    message: ['Next, you join your store with an invite code.', '注册后，凭邀请码加入您的门店。'],
    name: ['Your name', '姓名'],
    submit: ['Create account', '注册'],
  },
  join: {
    title: ['Join your store', '加入门店'],
    message: ['Ask your manufacturer for an invite code', '请向厂家索取邀请码'],
    code: ['Invite code', '邀请码'],
    submit: ['Join', '加入'],
  },
  server: {
    title: ['Server', '服务器'],
    address: ['Server address', '服务器地址'],
    hint: ['Your manufacturer gives you this address.', '该地址由厂家提供。'],
    silent: [
      'Nothing answers at this address. Check it and your connection.',
      '该地址无响应，请检查地址和网络。',
    ],
  },
  leave: {
    title: ['Leave without saving?', '不保存就离开？'],
    message: ['What you entered here will be lost.', '本页填写的内容将会丢失。'],
    confirm: ['Discard', '放弃'],
  },
  browserSettings: [
    "Allow the camera in this site's settings, beside the browser's address bar.",
    '请在浏览器地址栏旁的网站设置中允许使用相机。',
  ],
  clear: ['Clear', '清除'],
  photo: ['Site photo', '现场照片'],
  reason: ['Reason', '原因'],
  unexpected: ['That did not work. Try again.', '操作未成功，请重试。'],
});
