import escapeHtml from 'escape-html';
import { MAIL_STYLES, renderMailLayout } from '../mail/layout.js';
import type { Mail } from '../mail/mailer.js';
import { formatSingleLine } from '../mail/text.js';
import type { Language } from '../users/schemas.js';
import { DIGEST_TRANSLATIONS, type DigestEvent, type DigestWords } from './digestTranslations.js';

const MAX_ENTRIES_PER_SECTION = 15;

const CHIP_STYLE_BY_STATUS = {
  submitted: 'color:#1D4ED8;background:#DBEAFE',
  returned: 'color:#92400E;background:#FEF3C7',
  approved: 'color:#166534;background:#DCFCE7',
  rejected: 'color:#B91C1C;background:#FEE2E2',
  issued: 'color:#6D28D9;background:#EDE9FE',
  replied: 'color:#0F766E;background:#CCFBF1',
  closed: 'color:#166534;background:#DCFCE7',
};

interface RecordNotification {
  id: number;
  /** True when the recipient must act, false for a final decision. */
  isWaiting: boolean;
  projectName: string;
  serialNo: string;
  title: string;
  /** With the work item's alignment, such as `AK0+120` on a ramp. */
  stakeFrom: string;
  status: keyof typeof CHIP_STYLE_BY_STATUS;
  action: Exclude<DigestEvent, 'issue' | 'sendBack'>;
  actorName: string;
  comment: string;
}

export interface Digest {
  email: string;
  language: Language;
  notifications: RecordNotification[];
}

type MailFragment = Pick<Mail, 'text' | 'html'>;

function getEvent({ status, action }: RecordNotification): DigestEvent {
  if (status === 'issued') {
    return action === 'return' ? 'sendBack' : 'issue';
  }
  return action;
}

function renderEntry(notification: RecordNotification, words: DigestWords): MailFragment {
  const event = words.events[getEvent(notification)];
  const reference = formatSingleLine(`${notification.serialNo} · ${notification.stakeFrom}`);
  const title = formatSingleLine(notification.title);
  const source = formatSingleLine(`${notification.actorName} · ${notification.projectName}`);
  const comment = formatSingleLine(notification.comment);
  return {
    text: [`${event} · ${reference}`, title, source, comment && `> ${comment}`].join('\n').trim(),
    html: `<div style="margin:0 0 10px;padding:14px 16px;border:1px solid #E2E8F0;border-radius:14px">
<span style="margin:0 6px 0 0;padding:3px 10px;border-radius:12px;font-size:12px;font-weight:600;
  ${CHIP_STYLE_BY_STATUS[notification.status]}">${event}</span>
<span style="display:inline-block;font:13px Menlo,Consolas,monospace;color:#5B6B82">${escapeHtml(reference)}</span>
<p style="margin:8px 0 0;font-weight:600">${escapeHtml(title)}</p>
<p style="${MAIL_STYLES.secondary}">${escapeHtml(source)}</p>
${comment && `<p style="${MAIL_STYLES.quotation}">${escapeHtml(comment)}</p>`}
</div>`,
  };
}

function renderSection(
  heading: string,
  notifications: RecordNotification[],
  words: DigestWords,
): MailFragment[] {
  if (notifications.length === 0) {
    return [];
  }
  const fragments = [
    { text: heading, html: `<h2 style="${MAIL_STYLES.sectionHeading}">${heading}</h2>` },
    ...notifications.slice(0, MAX_ENTRIES_PER_SECTION).map(entry => renderEntry(entry, words)),
  ];
  if (notifications.length > MAX_ENTRIES_PER_SECTION) {
    const text = words.formatOmittedCount(notifications.length - MAX_ENTRIES_PER_SECTION);
    fragments.push({ text, html: `<p style="${MAIL_STYLES.secondary}">${text}</p>` });
  }
  return fragments;
}

export function createDigestMail({ email, language, notifications }: Digest): Mail {
  const words = DIGEST_TRANSLATIONS[language];
  const waiting = notifications.filter(notification => notification.isWaiting);
  const decided = notifications.filter(notification => !notification.isWaiting);
  const summary =
    waiting.length > 0
      ? words.formatWaitingSummary(waiting.length)
      : words.formatDecidedSummary(decided.length);
  const fragments = [
    { text: summary, html: `<h1 style="${MAIL_STYLES.heading}">${summary}</h1>` },
    { text: words.introduction, html: `<p style="margin:0">${words.introduction}</p>` },
    ...renderSection(words.waitingHeading, waiting, words),
    ...renderSection(words.decidedHeading, decided, words),
    { text: words.footer, html: `<p style="${MAIL_STYLES.footer}">${words.footer}</p>` },
  ];

  return {
    to: email,
    subject: `Kilopost · ${summary}`,
    text: fragments.map(fragment => fragment.text).join('\n\n'),
    html: renderMailLayout(language, fragments.map(fragment => fragment.html).join('\n')),
  };
}
