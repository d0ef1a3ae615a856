import type { Translations } from '../en';

export const dates: Translations['dates'] = {
  patterns: { dayMonth: 'M月D日', dayMonthYear: 'YYYY年M月D日' },
  dayAndTime: '{{day}} {{time}}',
  today: '今天',
  yesterday: '昨天',
  tomorrow: '明天',
  minutes: '{{count}} 分钟',
  hours: '{{count}} 小时',
  days_one: '{{count}} 天',
  days_other: '{{count}} 天',
};
