export const time = {
  /** For dayjs. */
  format: {
    time: 'HH:mm',
    long: 'dddd D MMMM',
    short: 'ddd D MMM',
    weekday: 'dddd',
  },
  window: '{{day}}, {{slot}}',
  moment: '{{day}} {{time}}',
  deadline: {
    yesterday: '{{time}} yesterday',
    today: '{{time}} today',
    tomorrow: '{{time}} tomorrow',
    other: '{{time}} on {{day}}',
  },
  underAMinute: 'under 1 min',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  updatedAgo: 'Updated {{age}} ago',
} as const;
