import { defineMessages } from '../../messages';

export const generalRefusals = defineMessages({
  not_found: ['This was not found. It may have been removed.', '未找到该记录，可能已被删除。'],
  invalid_input: ['Some fields need correcting.', '部分内容填写有误，请修改。'],
  unreadable_request: [
    'The request could not be read. Check its format and content type.',
    '无法读取请求，请检查格式和内容类型。',
  ],
  too_large: [
    'This is too large. The limit is {{megabytes}} MB.',
    '内容过大，上限为 {{megabytes}} MB。',
  ],
  too_many_requests: [
    'Too many attempts. Wait {{seconds}} s and try again.',
    '操作过于频繁，请 {{seconds}} 秒后再试。',
  ],
  stale_revision: [
    'Someone else has changed this since you opened it.',
    '该记录在您打开后已被他人修改。',
  ],
  idempotency_key_reused: [
    'This Idempotency-Key was already used for a different request.',
    '该 Idempotency-Key 已用于另一个请求。',
  ],
  server_error: ['Something went wrong on the server. Try again.', '服务器出错，请重试。'],
  required: ['Fill this in.', '请填写此项。'],
  invalid_value: ['This value is not allowed here.', '此处不能使用该值。'],
  text_too_long: ['Use at most {{max}} characters.', '最多 {{max}} 个字。'],
  too_many_items: ['The limit is {{max}}. Remove some.', '最多 {{max}} 项，请删减。'],
  too_few_items: ['Add at least {{min}}.', '请至少添加 {{min}} 项。'],
  number_too_small: ['Enter {{min}} or more.', '不能小于 {{min}}。'],
  number_too_big: ['Enter {{max}} or less.', '不能大于 {{max}}。'],
  not_a_whole_number: ['Enter a whole number.', '请输入整数。'],
  invalid_decimal: [
    'Enter a number with at most {{decimals}} decimals, such as 12.5.',
    '请输入数字，最多 {{decimals}} 位小数，如 12.5。',
  ],
  invalid_date: ['Enter a date such as 2027-04-14.', '请输入日期，如 2027-04-14。'],
  invalid_phone: [
    'Enter an 11-digit mobile number, or a landline with its area code.',
    '请输入 11 位手机号，或带区号的座机号。',
  ],
  invalid_identifier: ['Enter a mobile number or an e-mail address.', '请输入手机号或邮箱。'],
  listed_twice: ['An entry is listed twice. Remove one.', '有重复项，请删除其中一项。'],
  not_an_image: [
    'Choose a complete JPEG, PNG or WebP picture.',
    '请选择完整的 JPEG、PNG 或 WebP 图片。',
  ],
});
