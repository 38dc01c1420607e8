export const finish = {
  tooShort: 'THIS SAVES AS A FREE RUN',
  tooShortDetail: 'A ROUTE NEEDS AT LEAST {{distance}} OF GPS TRAIL',
  saveFailed: 'SAVE FAILED – RETRYING',
  saveFailedDetail: 'YOUR RUN IS KEPT. CHECK FREE SPACE',
  saveFirst: 'SAVE OR DISCARD THIS ROUTE FIRST',
  resumeFailed: 'THE RUN COULD NOT RESUME – CHECK LOCATION',
  distanceOutOfRange: 'ENTER A DISTANCE FROM {{min}} TO {{max}}',
  nearlyEmpty: {
    title: 'SAVE THIS RUN?',
    message: 'IT IS ONLY {{distance}} IN {{time}}.',
    confirm: 'SAVE ANYWAY',
  },
  indoor: {
    headline: 'NO GPS DISTANCE',
    offer: 'ON A TREADMILL? ENTER THE DISTANCE, AND THE RUN COUNTS TOWARDS YOUR LEVEL.',
    action: 'SAVE AS INDOOR RUN',
    distance: 'DISTANCE {{unit}}',
    confirm: 'SAVE RUN',
  },
  discard: {
    action: 'DISCARD',
    title: 'DISCARD RUN?',
    message: 'THE RECORDING IS DELETED. THIS CANNOT BE UNDONE.',
    confirm: 'DISCARD RUN',
    failed: 'THE RUN COULD NOT BE DISCARDED. TRY AGAIN.',
  },
} as const;
