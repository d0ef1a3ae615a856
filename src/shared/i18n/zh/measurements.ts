import type { Translations } from '../en';

export const measurements: Translations['measurements'] = {};
