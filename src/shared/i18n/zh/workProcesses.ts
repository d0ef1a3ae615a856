import type { Translations } from '../en';

export const workProcesses: Translations['workProcesses'] = {
  field: '工序',
};
