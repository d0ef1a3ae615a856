import type { Translations } from '../en';

export const firstPiece: Translations['firstPiece'] = {};
