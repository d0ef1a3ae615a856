import type { Translations } from '../en';

export const workTeams: Translations['workTeams'] = {};
