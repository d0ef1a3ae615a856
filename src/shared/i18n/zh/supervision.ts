import type { Translations } from '../en';

export const supervision: Translations['supervision'] = {};
