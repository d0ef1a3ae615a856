import type { Translations } from '../en';

export const attachments: Translations['attachments'] = {};
