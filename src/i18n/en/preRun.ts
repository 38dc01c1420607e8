export const preRun = {
  modeHints: {
    free: 'RUN ANYWHERE, FOR AS LONG AS YOU LIKE',
    build: 'WALK OR RUN AT LEAST {{distance}}. YOUR TIME BECOMES THE FIRST GHOST',
  },
  signal: 'GPS signal',
  accuracy: 'ACCURACY {{distance}}',
  signalHint: 'MOVE UNDER OPEN SKY',
  start: 'START',
  startAnyway: 'START ANYWAY',
  startFailed: 'THE RUN COULD NOT START – CHECK LOCATION AND TRY AGAIN',
  timeToBeat: 'TIME TO BEAT',
  ghostChoice: 'Ghost to race',
  routeChoice: {
    title: 'CHOOSE A ROUTE',
    newestFirst: 'NEWEST FIRST',
    nearestFirst: 'NEAREST START FIRST',
  },
  target: {
    title: 'TARGET TIME',
    fields: { hours: 'HOURS', minutes: 'MIN', seconds: 'SEC' },
    pace: 'EVEN PACE {{pace}}',
    malformed: 'USE WHOLE NUMBERS, AND AT MOST 59 SECONDS',
    outOfRange: 'ENTER A TIME FROM {{min}} TO {{max}}',
    confirm: 'SET',
    change: 'CHANGE TARGET',
  },
} as const;
