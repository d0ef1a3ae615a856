import type { Translations } from '../en';

export const workItems: Translations['workItems'] = {};
