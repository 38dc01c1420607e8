export const location = {
  notificationTitle: 'Recording your run',
  notificationBody: 'GPS stays on until you finish.',
} as const;
