import { MAIL_STYLES, renderMailLayout } from '../mail/layout.js';
import type { Mail } from '../mail/mailer.js';
import type { Language } from '../users/schemas.js';

const TRANSLATIONS = {
  en: {
    subjectSuffix: 'is your Kilopost sign-in code',
    introduction: 'Enter this code in Kilopost to sign in:',
    validity: 'It works once and expires in 10 minutes.',
    footer: 'Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.',
  },
  zh: {
    subjectSuffix: '是您的 Kilopost 登录验证码',
    introduction: '请在 Kilopost 中输入登录验证码：',
    validity: '10 分钟内有效，仅可使用一次。',
    footer: '请勿将验证码告知他人。如非本人操作，请忽略此邮件。',
  },
} satisfies Record<Language, object>;

export function createSignInMail(email: string, code: string, language: Language): Mail {
  const { subjectSuffix, introduction, validity, footer } = TRANSLATIONS[language];
  return {
    to: email,
    subject: `${code} ${subjectSuffix}`,
    text: [introduction, code, validity, footer].join('\n\n'),
    html: renderMailLayout(
      language,
      `<p style="margin:0">${introduction}</p>
<p style="margin:16px 0;padding:16px;background:#F1F5F9;border-radius:12px;text-align:center;
  font:700 32px Menlo,Consolas,monospace;letter-spacing:6px">${code}</p>
<p style="margin:0">${validity}</p>
<p style="${MAIL_STYLES.footer}">${footer}</p>`,
    ),
  };
}
