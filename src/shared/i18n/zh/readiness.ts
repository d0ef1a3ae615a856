import type { Translations } from '../en';

export const readiness: Translations['readiness'] = {};
