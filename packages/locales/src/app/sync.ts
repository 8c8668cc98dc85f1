import { defineMessages } from '../messages';

export const sync = defineMessages({
  title: ['Waiting to sync', '待同步'],
  allSent: ['Everything is on the server.', '全部内容已同步。'],
  offline: ['Offline', '离线'],
  offlineWaiting_one: ['Offline · 1 change kept on this device', '离线 · 1 项修改已存本机'],
  offlineWaiting_other: [
    'Offline · {{count}} changes kept on this device',
    '离线 · {{count}} 项修改已存本机',
  ],
  refused_one: ['1 change needs attention', '1 项修改需要处理'],
  refused_other: ['{{count}} changes need attention', '{{count}} 项修改需要处理'],
  needsConnection: ['Offline — will be available when connected', '当前离线，联网后即可使用'],
  fixFirst: ['A saved change needs attention first.', '请先处理未能同步的修改。'],
  deviceFull: [
    'Not saved: this device is full. Free some space and try again.',
    '未保存：本机存储空间不足，请清理后重试。',
  ],
  waiting: ['Not synced', '待同步'],
  needsAttention: ['Needs attention', '需要处理'],
  view: ['View', '查看'],
  open: ['Open', '打开'],
  keepAsNew: ['Keep mine as a new quote', '另存为新报价'],
  replaceTheirs: ['Replace theirs with mine', '用我的修改覆盖'],
  discard: ['Discard', '放弃'],
  discardTitle: ['Discard this change?', '放弃这项修改？'],
  discardMessage: [
    'It exists only on this device, and cannot be brought back.',
    '该修改仅存于本机，放弃后无法恢复。',
  ],
  writes: {
    saveLead: ['Lead details', '线索资料'],
    addFollowUp: ['Follow-up', '跟进记录'],
    setLeadStatus: ['Lead status', '线索状态'],
    saveQuote: ['Quote', '报价单'],
    confirmMeasurement: ['Final measurement', '复尺确认'],
    addPhoto: ['Site photo', '现场照片'],
    detachPhoto: ['Removed photo', '删除照片'],
  },
  signOut: {
    title: ['Some work is not sent yet', '还有内容未同步'],
    message_one: [
      '1 change stays on this device, and is sent when you sign in again.',
      '1 项修改将保留在本机，您再次登录后自动同步。',
    ],
    message_other: [
      '{{count}} changes stay on this device, and are sent when you sign in again.',
      '{{count}} 项修改将保留在本机，您再次登录后自动同步。',
    ],
  },
});
