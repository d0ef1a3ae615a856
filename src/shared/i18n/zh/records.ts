import type { Translations } from '../en';

export const records: Translations['records'] = {};
