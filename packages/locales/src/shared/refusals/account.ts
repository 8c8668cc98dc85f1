import { defineMessages } from '../../messages';

export const accountRefusals = defineMessages({
  not_signed_in: ['Sign in to continue.', '请先登录。'],
  wrong_credentials: ['The phone, e-mail or password is wrong.', '账号或密码不正确。'],
  wrong_role: ['Your role cannot do this.', '您的角色无权执行此操作。'],
  no_organisation: ['Ask your manufacturer for an invite code', '请向厂家索取邀请码'],
  already_joined: ['You already belong to an organisation.', '您已加入一个组织。'],
  identifier_taken: ['This already has an account. Sign in instead.', '该账号已注册，请直接登录。'],
  password_too_short: ['Use at least {{min}} characters.', '密码至少 {{min}} 位。'],
  password_too_long: [
    'Use at most 72 letters or 24 Chinese characters.',
    '密码最多 72 个字母或 24 个汉字。',
  ],
  invalid_invite: [
    'This code is wrong, used or expired. Ask for a new one.',
    '邀请码有误、已使用或已过期，请重新索取。',
  ],
  invalid_setup_link: [
    'This set-up link has been used or replaced.',
    '该初始化链接已使用或已失效。',
  ],
  last_manager: [
    'Someone must be able to manage. Appoint another manager first.',
    '至少需要一名管理者，请先任命其他人。',
  ],
  store_has_manager: [
    'This store has a manager, who invites its staff.',
    '该门店已有店长，请由店长邀请员工。',
  ],
});
