export const settings = {
  running: 'RUNNING',
  units: 'UNITS',
  unitNames: { km: 'KILOMETRES', mi: 'MILES' },
  autoPause: 'AUTO-PAUSE',
  autoPauseOn: 'THE CLOCK STOPS WHEN YOU DO',
  autoPauseOff: 'THE CLOCK KEEPS RUNNING',
  mapTiles: 'MAP TILES',
  mapTilesOn: 'STREETS FROM GOOGLE MAPS',
  mapTilesOff: 'PIXEL TRAIL ONLY',
  mapTilesUnavailable: 'NOT IN THIS BUILD – PIXEL TRAIL ONLY',
  privacy: 'PRIVACY',
  privacyStatement: 'PRIVACY STATEMENT',
  privacySummary: 'NO ACCOUNT, NO ANALYTICS',
  statement: {
    collection: {
      title: 'WHAT WE COLLECT',
      text: 'NOTHING. PACEGEIST HAS NO ACCOUNT, NO SERVER, NO ADS AND NO ANALYTICS.',
    },
    runs: {
      title: 'YOUR RUNS',
      text: 'A RUN RECORDS YOUR LOCATION, STEPS AND HEART RATE, ALSO WHILE THE PHONE IS LOCKED. THEY STAY ON THIS PHONE AND YOUR WATCH UNLESS YOU EXPORT THEM.',
    },
    health: {
      title: 'HEALTH EXPORT',
      text: "IF YOU ALLOW IT, PACEGEIST WRITES A RUN'S TIME, ROUTE, DISTANCE AND HEART RATE TO APPLE HEALTH OR HEALTH CONNECT. IT READS ONLY ITS OWN WORKOUTS THERE, AND YOUR HEART RATE DURING A WATCH RUN.",
    },
    maps: {
      title: 'MAP TILES',
      text: 'WITH MAP TILES ON, GOOGLE RECEIVES YOUR IP ADDRESS, DEVICE DETAILS AND THE AREA THAT A MAP SHOWS. YOU CAN TURN THEM OFF IN SETTINGS.',
    },
    files: {
      title: 'FILES YOU SHARE',
      text: 'A BACKUP OR GPX FILE SHOWS WHERE AND WHEN YOU RAN. IT IS NOT ENCRYPTED, AND GOES ONLY WHERE YOU SEND IT.',
    },
    deletion: {
      title: 'DELETING',
      text: 'YOUR DATA IS KEPT UNTIL YOU DELETE IT. DELETE ALL DATA CLEARS THIS PHONE AND YOUR WATCH, BUT NOT WHAT YOU EXPORTED.',
    },
  },
  policy: 'FULL POLICY',
  policyLabel: 'Open the full privacy policy in your browser',
  policyNotOpened: 'THE POLICY COULD NOT BE OPENED',
  deleteAllLabel: 'START OVER',
  deleteAllSubtitle: 'CLEARS THIS PHONE AND YOUR WATCH',
  deleteAll: 'DELETE ALL DATA',
  deleteAllTitle: 'DELETE ALL DATA?',
  deleteAllMessage:
    'EVERY RUN, ROUTE, LEVEL AND SETTING GOES, ON YOUR WATCH TOO. THIS CANNOT BE UNDONE. WHAT YOU EXPORTED OR BACKED UP IS NOT TOUCHED.',
  deleteAllConfirm: 'DELETE EVERYTHING',
  deleteAllDone: 'ALL DATA DELETED',
  deleteAllFailed: 'SOME DATA WAS NOT DELETED – TRY AGAIN',
} as const;
