export const backup = {
  title: 'BACK UP',
  subtitle: 'ALL RUNS, ROUTES AND SETTINGS IN ONE FILE',
  keepSafe: 'KEEP A COPY OFF THIS PHONE.',
  unreadableRuns_one: '{{count}} UNREADABLE RUN WAS LEFT OUT.',
  unreadableRuns_other: '{{count}} UNREADABLE RUNS WERE LEFT OUT.',
  failedHelp: 'CHECK FREE SPACE AND TRY AGAIN.',
  restore: {
    title: 'RESTORE',
    subtitle: 'ADD A BACKUP TO THIS PHONE. NO RUN IS REMOVED',
    unchanged: '{{count}} ALREADY THERE.',
    cancelledHelp: 'RESTORE THE FILE AGAIN TO GET THE REST.',
  },
  outcomes: {
    backupCreated: 'BACKUP FILE MADE',
    backupFailed: 'BACKUP FAILED',
    restoreFinished: 'BACKUP RESTORED',
    restoreCancelled: 'RESTORE CANCELLED',
    restoreFailed: 'RESTORE FAILED',
  },
} as const;
