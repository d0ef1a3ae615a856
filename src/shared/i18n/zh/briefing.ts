import type { Translations } from '../en';

export const briefing: Translations['briefing'] = {};
