export const dates = {
  patterns: { dayMonth: 'D MMM', dayMonthYear: 'D MMM YYYY' },
  dayAndTime: '{{day}}, {{time}}',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
