import type { Translations } from '../en';

export const workItemImport: Translations['workItemImport'] = {};
