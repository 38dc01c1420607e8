export const home = {
  empty: 'NO RUNS YET – PRESS START',
  currentRun: {
    LiveRun: 'RUN IN PROGRESS',
    Finish: 'RUN NOT SAVED YET',
    WatchRun: 'RUN IN PROGRESS ON WATCH',
  },
  returnToRun: 'TAP TO RETURN',
  unreadableData: 'SOME SAVED DATA COULD NOT BE READ',
  unreadableDataDetail:
    'IT IS KEPT AS IT IS. RESTORE A BACKUP IN SETTINGS TO GET MISSING RUNS BACK.',
  thisWeek: 'THIS WEEK',
  maxWeek: 'MAX {{distance}}',
  weekChartSummary: 'Weekly distance over the last eight weeks: {{distances}}',
  runs: 'RUNS',
  paceTrend: 'PACE TREND',
  latestPace: 'LAST {{pace}}',
  paceTrendSummary: 'Pace over your last {{count}} runs, from {{first}} to {{last}}',
  paceTrendEmpty: 'Pace trend, no runs yet',
} as const;
