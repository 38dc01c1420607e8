export const backup = {
  title: 'BACK UP',
  subtitle: 'ALL RUNS, ROUTES AND SETTINGS IN ONE FILE',
  keepSafe: 'KEEP A COPY OFF THIS PHONE.',
  incompleteHelp:
    'SOME SAVED DATA COULD NOT BE READ, AND IS NOT IN THE FILE. KEEP YOUR EARLIER BACKUPS. RESTART THE APP AND TRY AGAIN.',
  failedHelp: 'CHECK FREE SPACE AND TRY AGAIN.',
  restore: {
    title: 'RESTORE',
    subtitle: 'ADD A BACKUP TO THIS PHONE. NO RUN IS REMOVED',
    unchanged: '{{count}} ALREADY THERE.',
    healthExportOff: 'HEALTH EXPORT IS OFF UNTIL YOU TURN IT ON.',
    noStrap: 'A HEART-RATE STRAP MUST BE PAIRED AGAIN.',
    cancelledHelp: 'RESTORE THE FILE AGAIN TO GET THE REST.',
  },
  outcomes: {
    backupCreated: 'BACKUP FILE MADE',
    backupIncomplete: 'BACKUP INCOMPLETE',
    backupFailed: 'BACKUP FAILED',
    restoreFinished: 'BACKUP RESTORED',
    restoreCancelled: 'RESTORE CANCELLED',
    restoreFailed: 'RESTORE FAILED',
  },
} as const;
