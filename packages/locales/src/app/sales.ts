import { defineMessages } from '../messages';

export const sales = defineMessages({
  title: ['Sales', '业绩'],
  wholeStore: ['Whole store', '全店'],
  unit: { week: ['By week', '按周'], month: ['By month', '按月'] },
  current: { week: ['This week', '本周'], month: ['This month', '本月'] },
  previous: {
    week: ['Last week {{figure}}', '上周 {{figure}}'],
    month: ['Last month {{figure}}', '上月 {{figure}}'],
  },
  history: { week: ['Last six weeks', '近六周'], month: ['Last six months', '近六个月'] },
  team: ['Salespeople', '销售排行'],
  quotes_one: ['{{count}} quote', '报价 {{count}} 份'],
  quotes_other: ['{{count}} quotes', '报价 {{count}} 份'],
  nothingYet: [
    'Nothing here yet. Share a quote and convert it to see it counted.',
    '暂无数据，分享报价并转为订单后即可看到。',
  ],
});
