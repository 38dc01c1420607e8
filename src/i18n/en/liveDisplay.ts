export const liveDisplay = {
  content: {
    channelName: 'Live run',
    stale: 'NO UPDATES – OPEN APP',
    compactStatuses: {
      paused: 'PAUSE',
      autoPaused: 'PAUSE',
      gpsLost: 'NO GPS',
      gpsSearching: 'NO GPS',
      toStart: 'READY',
      offCourse: 'OFF',
      raceResult: 'DONE',
    },
  },
  settings: {
    title: 'LOCK SCREEN',
    label: 'LIVE DISPLAY',
    styles: {
      pace: { label: 'PACE', description: 'YOUR CURRENT PACE' },
      distance: { label: 'DISTANCE', description: 'HOW FAR YOU HAVE RUN' },
      trail: { label: 'TRAIL', description: 'A PIXEL MAP OF YOUR RUN' },
      strip: { label: 'RACE STRIP', description: 'YOU VS GHOST, OR PACE' },
    },
  },
} as const;
