import type { Translations } from '../en';

export const auth: Translations['auth'] = {};
