export const finish = {
  tooShort: 'THIS SAVES AS A FREE RUN',
  tooShortDetail: 'A ROUTE NEEDS AT LEAST {{distance}} OF GPS TRAIL',
  saveFailed: 'SAVE FAILED – RETRYING',
  saveFailedDetail: 'YOUR RUN IS KEPT. CHECK FREE SPACE',
  saveFirst: 'SAVE OR DISCARD THIS ROUTE FIRST',
  discard: {
    action: 'DISCARD',
    title: 'DISCARD RUN?',
    message: 'THE RECORDING IS DELETED. THIS CANNOT BE UNDONE.',
    confirm: 'DISCARD RUN',
    failed: 'THE RUN COULD NOT BE DISCARDED. TRY AGAIN.',
  },
} as const;
