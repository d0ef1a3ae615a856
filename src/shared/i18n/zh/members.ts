import type { Translations } from '../en';

export const members: Translations['members'] = {};
