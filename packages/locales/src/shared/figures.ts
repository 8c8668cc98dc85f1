import { defineMessages } from '../messages';

export const figures = defineMessages({
  cockpit: ['Cockpit', '经营驾驶舱'],
  health: ['Store health', '门店健康度'],
  period: ['Period', '时间范围'],
  span: {
    week: ['7 days', '近 7 天'],
    month: ['30 days', '近 30 天'],
    quarter: ['90 days', '近 90 天'],
    year: ['12 months', '近一年'],
  },
  revenue: ['Revenue', '销售额'],
  orderCount: ['Orders', '订单数'],
  quoteCount: ['Quotes sent', '报价数'],
  conversionRate: ['Conversion', '成交转化率'],
  avgOrderValue: ['Average order', '客单价'],
  followUpTimeliness: ['Follow-ups on time', '跟进及时率'],
  orderValueIndex: ['Order value', '客单价指数'],
  growth: ['{{change}} vs prior period', '环比 {{change}}'],
  nothingToCompare: ['No prior figure', '上期无数据'],
  trend: ['Revenue trend', '销售额走势'],
  ranking: ['Store ranking', '门店排名'],
  rank: ['Rank', '名次'],
  store: ['Store', '门店'],
  orders_one: ['{{count}} order', '{{count}} 单'],
  orders_other: ['{{count}} orders', '{{count}} 单'],
  noOrders: [
    'No orders in this period. Revenue appears when a quote becomes an order.',
    '该时段还没有订单，报价转为订单后即计入销售额。',
  ],
  score: ['Score', '健康分'],
  scoring: [
    'Out of 100: conversion 40, follow-ups on time 30, order value 30.',
    '满分 100：成交转化率 40 分，跟进及时率 30 分，客单价指数 30 分。',
  ],
  band: { good: ['Healthy', '健康'], fair: ['Fair', '一般'], poor: ['Needs help', '需关注'] },
  basis: {
    conversionRate: [
      '{{leadsWon}} of {{leadsInPlay}} leads won',
      '{{leadsInPlay}} 条线索成交 {{leadsWon}} 条',
    ],
    followUpTimeliness: [
      '{{followUpsMet}} of {{followUpsDue}} on time',
      '应跟进 {{followUpsDue}} 次，按时 {{followUpsMet}} 次',
    ],
    orderValueIndex: ['{{average}} an order', '平均每单 {{average}}'],
  },
  previousMonth: ['Previous month', '上个月'],
  nextMonth: ['Next month', '下个月'],
  thousands: ['{{thousands}}k', '{{tenThousands}}万'],
});
