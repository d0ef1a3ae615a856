import type { Translations } from '../en';

export const stakeMap: Translations['stakeMap'] = {};
