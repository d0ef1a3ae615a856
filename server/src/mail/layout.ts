import type { Language } from '../users/schemas.js';

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans' };
const FONT_FAMILY = "-apple-system,'Segoe UI',Roboto,'PingFang SC','Microsoft YaHei',sans-serif";

/** Mail clients need inline styles. */
export const MAIL_STYLES = {
  heading: 'margin:0 0 8px;font-size:22px;line-height:1.3',
  sectionHeading:
    'margin:24px 0 10px;font-size:12px;letter-spacing:0.6px;text-transform:uppercase;color:#5B6B82',
  secondary: 'margin:0;font-size:14px;color:#5B6B82',
  quotation: 'margin:10px 0 0;padding:8px 12px;background:#F1F5F9;border-radius:8px;font-size:14px',
  button:
    'display:block;padding:14px;background:#2563EB;border-radius:14px;color:#FFFFFF;' +
    'font-weight:600;text-align:center;text-decoration:none',
  footer: 'margin:24px 0 0;font-size:14px;color:#5B6B82',
};

/** Wraps already escaped HTML in the frame that all mail shares. */
export function renderMailLayout(language: Language, contentHtml: string): string {
  return `<!doctype html>
<html lang="${LANGUAGE_TAGS[language]}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:#F1F5F9">
<table role="presentation" align="center" width="100%" style="max-width:480px">
<tr><td style="padding:28px 22px;background:#FFFFFF;border-radius:16px;color:#0F172A;
  font-family:${FONT_FAMILY};font-size:16px;line-height:1.5;word-break:break-word">
<p style="margin:0 0 24px;font-size:20px;font-weight:700;color:#2563EB">Kilopost</p>
${contentHtml}
</td></tr>
</table>
</body>
</html>`;
}
