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
  recordOnWatch: {
    label: 'RECORD ON WATCH',
    on: 'YOUR WATCH JOINS EACH RUN, WHICH ENDS ANY OTHER WORKOUT ON IT',
    off: 'A RUN STARTED HERE LEAVES YOUR WATCH ALONE',
  },
  queue: 'WAITING TO SYNC',
  emptyQueue: 'NOTHING',
  queuedCount_one: '{{count}} CHANGE',
  queuedCount_other: '{{count}} CHANGES',
  lastSync: 'LAST SYNC',
  neverSynced: 'NEVER',
  linkLost: 'WATCH LINK LOST. RECORDING CONTINUES.',
  /** Shown on the watch, which fits about 10 characters. */
  race: {
    toStart: 'TO START',
    newGround: 'NEW GROUND',
    incomplete: 'INCOMPLETE',
    newBest: 'NEW BEST',
    newRecord: 'NEW RECORD',
    finished: 'FINISHED',
    toGo: 'TO GO',
    progress: 'RACE',
    raceTime: 'RACE TIME',
    projected: 'PROJECTED',
    raced: 'RACED',
    newDistance: 'NEW',
    versus: 'VS',
  },
  banner: {
    unsaved: { message: 'WATCH RUN NOT SAVED', detail: 'SAVE OR DISCARD IT ON YOUR WATCH' },
    outOfRange: { message: 'WATCH OUT OF RANGE', detail: 'ITS RUN SYNCS ONCE YOU SAVE IT' },
  },
  discard: {
    savedCopy: 'THIS PHONE’S RECORDING IS DELETED. THE RUN YOU SAVED ON YOUR WATCH STAYS.',
    possibleCopy:
      'THIS PHONE’S RECORDING IS DELETED. IF YOU SAVED THE RUN ON YOUR WATCH, THAT COPY STAYS.',
  },
  run: {
    title: 'WATCH RUN',
    useWatchControls: 'WATCH LINK LOST. USE THE BUTTONS ON YOUR WATCH.',
    finished: 'RUN FINISHED. SAVE IT ON YOUR WATCH TO SEE IT HERE.',
    ended: 'THE RUN HAS ENDED. IF YOU SAVED IT, IT APPEARS IN HISTORY AFTER THE NEXT SYNC.',
    outOfRange: 'YOUR WATCH IS OUT OF RANGE. THE RUN SYNCS ONCE YOU SAVE IT AND COME BACK.',
    done: 'DONE',
  },
} as const;
