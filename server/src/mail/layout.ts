import type { Language } from '../users/schemas.js';

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zh: 'zh-Hans' };
const FONT_FAMILY = "-apple-system,'Segoe UI',Roboto,'PingFang SC','Microsoft YaHei',sans-serif";

/** Wraps already escaped HTML in the frame that all mail shares. Mail clients need inline styles. */
export function renderMailLayout(language: Language, contentHtml: string): string {
  return `<!doctype html>
<html lang="${LANGUAGE_TAGS[language]}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:32px 16px;background:#F1F5F9">
<table role="presentation" align="center" width="100%" style="max-width:480px">
<tr><td style="padding:32px;background:#FFFFFF;border-radius:16px;color:#0F172A;
  font-family:${FONT_FAMILY};font-size:16px;line-height:1.5">
<p style="margin:0 0 24px;font-size:20px;font-weight:700;color:#2563EB">Kilopost</p>
${contentHtml}
</td></tr>
</table>
</body>
</html>`;
}
