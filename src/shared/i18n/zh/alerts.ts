import type { Translations } from '../en';

export const alerts: Translations['alerts'] = {};
