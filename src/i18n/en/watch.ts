export const watch = {
  title: 'APPLE WATCH',
  status: {
    unsupported: {
      label: 'NOT AVAILABLE',
      help: 'THE WATCH APP NEEDS AN IPHONE AND AN APPLE WATCH.',
    },
    unpaired: {
      label: 'NOT PAIRED',
      help: 'PAIR AN APPLE WATCH TO RACE WITHOUT YOUR PHONE.',
    },
    notInstalled: {
      label: 'PAIRED, NO APP',
      help: 'OPEN THE WATCH APP ON THIS IPHONE AND INSTALL PACEGEIST.',
    },
    unreachable: {
      label: 'PAIRED, NOT CONNECTED',
      help: 'OPEN PACEGEIST ON YOUR WATCH, NEAR THIS PHONE, TO SYNC NOW.',
    },
    reachable: {
      label: 'PAIRED AND CONNECTED',
      help: 'RUNS, ROUTES AND SETTINGS SYNC BY THEMSELVES.',
    },
  },
  queue: 'WAITING TO SYNC',
  emptyQueue: 'NOTHING',
  queuedCount_one: '{{count}} CHANGE',
  queuedCount_other: '{{count}} CHANGES',
  lastSync: 'LAST SYNC',
  neverSynced: 'NEVER',
  linkLost: 'WATCH LINK LOST. RECORDING CONTINUES.',
  run: {
    title: 'WATCH RUN',
    useWatchControls: 'WATCH LINK LOST. USE THE BUTTONS ON YOUR WATCH.',
    finished: 'RUN FINISHED. SAVE IT ON YOUR WATCH TO SEE IT HERE.',
    ended: 'THE RUN HAS ENDED. IF YOU SAVED IT, IT APPEARS IN HISTORY AFTER THE NEXT SYNC.',
    outOfRange: 'YOUR WATCH IS OUT OF RANGE. THE RUN SYNCS ONCE YOU SAVE IT AND COME BACK.',
    done: 'DONE',
  },
} as const;
