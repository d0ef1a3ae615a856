import type { Translations } from '../en';

export const approvals: Translations['approvals'] = {};
