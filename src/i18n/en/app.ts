export const app = {
  name: 'PACEGEIST',
  tabs: { home: 'HOME', routes: 'ROUTES', history: 'HISTORY', settings: 'SETTINGS' },
  loadFailed: 'YOUR DATA COULD NOT BE OPENED. NOTHING WAS CHANGED.',
  retry: 'TRY AGAIN',
  routeTooShort: 'ROUTE TOO SHORT – KEPT AS A FREE RUN',
  defaultRouteName: 'New route',
  settingNotSaved: 'SETTING NOT SAVED – CHECK FREE SPACE',
  recovery: {
    title: 'RUN INTERRUPTED',
    resumeFailed: 'THE RUN COULD NOT RESUME – CHECK LOCATION, OR SAVE IT',
    saveFailed: 'THE RUN COULD NOT BE SAVED – TRY AGAIN',
  },
} as const;
