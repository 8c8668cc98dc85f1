import { defineMessages } from '../messages';

export const common = defineMessages({
  productName: ['Windoor', 'Windoor'],
  add: ['Add', '添加'],
  all: ['All', '全部'],
  back: ['Back', '返回'],
  cancel: ['Cancel', '取消'],
  close: ['Close', '关闭'],
  copied: ['Copied', '已复制'],
  copy: ['Copy', '复制'],
  delete: ['Delete', '删除'],
  done: ['Done', '完成'],
  edit: ['Edit', '编辑'],
  language: ['Language', '语言'],
  loading: ['Loading…', '加载中…'],
  noData: ['no data', '暂无数据'],
  retry: ['Try again', '重试'],
  save: ['Save', '保存'],
  saved: ['Saved', '已保存'],
  search: ['Search', '搜索'],
  undo: ['Undo', '撤销'],
  unreachable: [
    'The server cannot be reached. Check the connection and try again.',
    '无法连接服务器，请检查网络后重试。',
  ],
});
