import type { Translations } from '../en';

export const search: Translations['search'] = {};
