export const location = {
  notificationTitle: 'Recording your run',
  notificationBody: 'GPS stays on until you finish.',
  interruptedTitle: 'Run interrupted',
  interruptedBody: 'Pacegeist was closed and is not recording. Tap to resume.',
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
  battery: {
    batterySaver: {
      warning: 'BATTERY SAVER CAN STOP GPS WHILE LOCKED',
      action: 'TURN IT OFF FOR THIS RUN',
    },
    optimization: {
      warning: 'BATTERY LIMITS CAN STOP THE RECORDING',
      action: 'SET BATTERY USE TO UNRESTRICTED',
    },
  },
} as const;
