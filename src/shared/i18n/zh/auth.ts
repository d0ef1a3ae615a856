import type { Translations } from '../en';

export const auth: Translations['auth'] = {
  signOut: '退出登录',
  slow: '响应比平时慢。请继续等待，或到信号较好的地方重试。',
  rateLimited: '尝试次数过多，请约 {{duration}}后重试。',
  signIn: {
    tagline: '每个桩号，\n有检验、有审批、有记录。',
    title: '登录',
    message: '我们会向您的邮箱发送 6 位验证码。',
    email: '邮箱',
    emailPlaceholder: '请输入工作邮箱',
    sendCode: '发送验证码',
    enterEarlierCode: '我已有验证码',
  },
  code: {
    title: '请查收邮件',
    message: '6 位验证码已发送至',
    label: '6 位验证码',
    hint: '验证码 10 分钟内有效。如未收到，请查看垃圾邮件。',
    checking: '正在验证…',
    sending: '正在重新发送…',
    resend: '重新发送验证码',
    resendIn: '{{seconds}} 秒后可重新发送',
    resent: '验证码已重新发送',
    changeAddress: '更换邮箱',
  },
  setup: {
    title: '欢迎使用 Kilopost',
    message: '请完善个人信息。当前登录邮箱为',
    continue: '继续',
  },
  account: {
    name: '姓名',
    nameHint: '会显示在您提交或审批的每条记录上。',
    nameRequired: '请输入姓名。',
    organisation: '单位',
    organisationHint: '您所在的单位。',
    organisationRequired: '请输入单位名称。',
  },
  expired: {
    header: '重新登录',
    title: '登录已过期',
    message: '6 位验证码将发送至',
    safeTitle: '内容不会丢失。',
    safeMessage: '您填写的内容保存在本机，登录后继续上传。',
    keepWorking: '继续离线工作',
  },
};
