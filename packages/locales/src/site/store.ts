import { defineMessages } from '../messages';

export const store = defineMessages({
  headline: ['Windows and doors, made to measure', '量身定制您家的门窗'],
  pitch: [
    'Leave your number. We measure, draw and quote, and you follow your order from your phone.',
    '留下电话，我们上门量尺、出图报价，订单进度手机随时可查。',
  ],
  call: ['Call the store', '致电门店'],
  howItWorks: ['How it works', '服务流程'],
  steps: {
    measure: {
      title: ['We measure', '上门量尺'],
      text: ['A consultant measures every opening at your home.', '顾问上门，逐个测量洞口尺寸。'],
    },
    quote: {
      title: ['You see each window', '出图报价'],
      text: ['Your quote shows a drawing and a price for each.', '每樘门窗都有图纸和明细价格。'],
    },
    follow: {
      title: ['You follow the order', '进度可查'],
      text: ['From the factory to fitting, on one link.', '从工厂生产到安装，一个链接随时查看。'],
    },
  },
});

export const chooser = defineMessages({
  title: ['Choose your store', '选择您附近的门店'],
  pitch: [
    'Your nearest store will measure, quote and fit your windows and doors.',
    '就近门店为您提供量尺、报价和安装服务。',
  ],
  none: ['No store is open yet. Please come back soon.', '门店即将开业，敬请期待。'],
});

export const enquiry = defineMessages({
  title: ['Book a measurement', '预约量尺'],
  name: ['Your name', '您的称呼'],
  phone: ['Phone', '手机号'],
  address: ['Address (optional)', '小区或地址（选填）'],
  wish: ['What do you need? (optional)', '您的需求（选填）'],
  consent: [
    'I agree that {{store}} may contact me. My details are used for this enquiry only.',
    '我同意「{{store}}」与我联系，所填信息仅用于本次咨询。',
  ],
  send: ['Send enquiry', '提交预约'],
  sent: ['Thank you, we have your enquiry', '预约已提交'],
  next: ['{{store}} will call you to arrange a visit.', '「{{store}}」将致电您，约定上门时间。'],
});
