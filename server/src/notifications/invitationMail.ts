import escapeHtml from 'escape-html';
import { MAIL_STYLES, renderMailLayout } from '../mail/layout.js';
import type { Mail } from '../mail/mailer.js';
import { formatSingleLine } from '../mail/text.js';
import type { Role } from '../members/schemas.js';
import type { Language } from '../users/schemas.js';

export interface Invitation {
  membershipId: string;
  email: string;
  role: Role;
  /** The recipient's, or the inviter's when the address has no account. */
  language: Language;
  inviterName: string;
  projectName: string;
  projectCode: string;
  startStake: string;
  endStake: string;
}

const ENGLISH = {
  formatSubject: (projectName: string) => `You’re invited to ${projectName} on Kilopost`,
  heading: 'You’re invited to a project',
  formatIntroduction: (inviterName: string) =>
    `${inviterName} has invited you to Kilopost, where this project keeps its quality records and approvals.`,
  roles: {
    contractor: 'As a contractor, you submit records and answer instructions.',
    supervisor: 'As a supervisor, you approve records, issue instructions and keep the log.',
    admin: 'As an admin, you manage members, work items and drawings.',
  },
  stepsHeading: 'How to join',
  formatSteps: (email: string) => [
    'Install Kilopost on your phone.',
    `Sign in with ${email}. We’ll e-mail you a code, so you need no password.`,
    'Open the project from your list.',
  ],
  download: 'Get the app',
  formatDownloadHint: (inviterName: string) => `Don’t have the app? Ask ${inviterName} for it.`,
  footer: 'If you weren’t expecting this invitation, you can ignore it.',
};

const TRANSLATIONS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  zh: {
    formatSubject: projectName => `邀请您加入 Kilopost 项目：${projectName}`,
    heading: '邀请您加入项目',
    formatIntroduction: inviterName =>
      `${inviterName} 邀请您使用 Kilopost，本项目的质检资料和审批均在其中办理。`,
    roles: {
      contractor: '您的角色是施工单位：提交记录，回复监理指令。',
      supervisor: '您的角色是监理：审批记录，签发监理指令，填写监理日志。',
      admin: '您的角色是管理员：管理成员、工程划分和图纸。',
    },
    stepsHeading: '如何加入',
    formatSteps: email => [
      '在手机上安装 Kilopost。',
      `使用 ${email} 登录。验证码将发送至该邮箱，无需密码。`,
      '在项目列表中打开本项目。',
    ],
    download: '下载应用',
    formatDownloadHint: inviterName => `还没有安装？请向 ${inviterName} 获取应用。`,
    footer: '如果此邀请与您无关，请忽略本邮件。',
  },
};

export function createInvitationMail(invitation: Invitation, appDownloadUrl?: string): Mail {
  const words = TRANSLATIONS[invitation.language];
  const inviterName = formatSingleLine(invitation.inviterName);
  const projectName = formatSingleLine(invitation.projectName);
  const projectDetails = formatSingleLine(
    `${invitation.projectCode} · ${invitation.startStake} – ${invitation.endStake}`,
  );
  const introduction = words.formatIntroduction(inviterName);
  const role = words.roles[invitation.role];
  const steps = words.formatSteps(invitation.email);
  const downloadHint = words.formatDownloadHint(inviterName);
  const downloadHtml = appDownloadUrl
    ? `<a href="${escapeHtml(appDownloadUrl)}" style="${MAIL_STYLES.button}">${words.download}</a>`
    : `<p style="margin:0">${escapeHtml(downloadHint)}</p>`;

  return {
    to: invitation.email,
    subject: words.formatSubject(projectName),
    text: [
      introduction,
      [projectName, projectDetails, role].join('\n'),
      [words.stepsHeading, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n'),
      appDownloadUrl ? `${words.download}: ${appDownloadUrl}` : downloadHint,
      words.footer,
    ].join('\n\n'),
    html: renderMailLayout(
      invitation.language,
      `<h1 style="${MAIL_STYLES.heading}">${words.heading}</h1>
<p style="margin:0">${escapeHtml(introduction)}</p>
<div style="margin:20px 0 0;padding:20px;background:#0F172A;border-radius:16px;color:#F8FAFC">
<p style="margin:0;font-size:18px;font-weight:700">${escapeHtml(projectName)}</p>
<p style="margin:4px 0 0;font:13px Menlo,Consolas,monospace;color:#9FB0C6">${escapeHtml(projectDetails)}</p>
<p style="margin:16px 0 0;padding:16px 0 0;border-top:2px dashed #FBBF24;font-size:15px">${role}</p>
</div>
<h2 style="${MAIL_STYLES.sectionHeading}">${words.stepsHeading}</h2>
<ol style="margin:0 0 20px;padding:0 0 0 22px">
${steps.map(step => `<li style="margin:0 0 6px">${escapeHtml(step)}</li>`).join('\n')}
</ol>
${downloadHtml}
<p style="${MAIL_STYLES.footer}">${words.footer}</p>`,
    ),
  };
}
