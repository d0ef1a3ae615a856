import type { Translations } from '../en';

export const passkeys: Translations['passkeys'] = {};
