export const location = {
  notificationTitle: 'Recording your run',
  notificationBody: 'GPS stays on until you finish.',
  access: {
    denied: {
      title: 'LOCATION NEEDED',
      message: 'PACEGEIST MEASURES RUNS WITH GPS. ALLOW LOCATION ACCESS IN SETTINGS.',
    },
    approximate: {
      title: 'PRECISE LOCATION NEEDED',
      message:
        'AN APPROXIMATE POSITION CANNOT MEASURE A RUN. TURN ON PRECISE LOCATION IN SETTINGS.',
    },
    disabled: {
      title: 'LOCATION IS OFF',
      message: 'PACEGEIST MEASURES RUNS WITH GPS. TURN ON THE PHONE’S LOCATION SERVICES.',
    },
    openSettings: 'OPEN SETTINGS',
    backgroundWarning: 'TRACKING MAY STOP WHILE LOCKED',
    backgroundAction: 'ALWAYS ALLOW GPS',
    checkFailed: 'LOCATION ACCESS COULD NOT BE CHECKED',
  },
} as const;
