export const common = {
  back: 'Back',
  cancel: 'CANCEL',
  save: 'SAVE',
  on: 'ON',
  off: 'OFF',
  settingsNotOpened: 'SETTINGS COULD NOT BE OPENED',
  units: {
    km: { distance: 'KM', pace: '/KM', shortDistance: 'M' },
    mi: { distance: 'MI', pace: '/MI', shortDistance: 'FT' },
  },
  chart: {
    empty: 'NO DATA YET',
  },
} as const;
