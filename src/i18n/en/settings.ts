export const settings = {
  title: 'SETTINGS',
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
  privacyHeadline: 'NO ACCOUNT, NO ANALYTICS',
  privacyStatement:
    'YOUR RUNS STAY ON THIS PHONE AND YOUR WATCH UNLESS YOU EXPORT THEM. WITH MAP TILES ON, GOOGLE RECEIVES YOUR IP ADDRESS, DEVICE DETAILS AND THE AREA THAT A MAP SHOWS.',
  deleteAll: 'DELETE ALL DATA',
  deleteAllTitle: 'DELETE ALL DATA?',
  deleteAllMessage:
    'EVERY RUN, ROUTE, LEVEL AND SETTING GOES, ON YOUR WATCH TOO. THIS CANNOT BE UNDONE. WHAT YOU EXPORTED OR BACKED UP IS NOT TOUCHED.',
  deleteAllConfirm: 'DELETE EVERYTHING',
  deleteAllDone: 'ALL DATA DELETED',
  deleteAllFailed: 'SOME DATA WAS NOT DELETED – TRY AGAIN',
} as const;
