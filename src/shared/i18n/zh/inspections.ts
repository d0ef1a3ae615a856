import type { Translations } from '../en';

export const inspections: Translations['inspections'] = {};
