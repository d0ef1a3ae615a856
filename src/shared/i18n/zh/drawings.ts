import type { Translations } from '../en';

export const drawings: Translations['drawings'] = {};
