import type { Language } from '../users/schemas.js';

const ENGLISH = {
  // A digest counts only what has arrived since the previous one.
  formatWaitingSummary: (count: number): string =>
    count === 1 ? 'You have 1 new to-do' : `You have ${count} new to-dos`,
  formatDecidedSummary: (count: number): string =>
    count === 1 ? '1 of your records was decided' : `${count} of your records were decided`,
  introduction: 'Open Kilopost on your phone for the details.',
  waitingHeading: 'Waiting for you',
  decidedHeading: 'Decided',
  formatOmittedCount: (count: number) => `And ${count} more in the app.`,
  events: {
    submit: 'Submitted',
    resubmit: 'Resubmitted',
    return: 'Returned',
    approve: 'Approved',
    reject: 'Rejected',
    issue: 'Issued',
    reply: 'Replied',
    sendBack: 'Sent back',
    close: 'Closed',
  },
  footer:
    'We send at most one of these every 15 minutes. To stop them, turn off “E-mail updates” in Profile.',
};

export type DigestWords = typeof ENGLISH;
export type DigestEvent = keyof DigestWords['events'];

export const DIGEST_TRANSLATIONS: Record<Language, DigestWords> = {
  en: ENGLISH,
  zh: {
    formatWaitingSummary: count => `您有 ${count} 条新待办`,
    formatDecidedSummary: count => `您有 ${count} 条记录已有结果`,
    introduction: '请在手机上打开 Kilopost 查看详情。',
    waitingHeading: '待您处理',
    decidedHeading: '审批结果',
    formatOmittedCount: count => `另有 ${count} 条，请在应用中查看。`,
    events: {
      submit: '已提交',
      resubmit: '重新提交',
      return: '已退回',
      approve: '已批准',
      reject: '已驳回',
      issue: '已签发',
      reply: '已回复',
      sendBack: '退回整改',
      close: '已闭合',
    },
    footer: '此类邮件每 15 分钟最多发送一封。如不需要，请在“我的”中关闭“邮件提醒”。',
  },
};
