import type { Translations } from '../en';

export const log: Translations['log'] = {};
