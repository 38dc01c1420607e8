import { AppState, BackHandler } from 'react-native';
import { performAction } from './renderApp';

function trackListeners(emitter, eventName) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Call this outside a test. Returns functions that send the system's events to the screens. */
export function captureSystemEvents() {
  const backListeners = trackListeners(BackHandler, 'hardwareBackPress');
  const appStateListeners = trackListeners(AppState, 'change');
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  function setAppState(appState) {
    AppState.currentState = appState;
    return performAction(() => [...appStateListeners].forEach((listener) => listener(appState)));
  }

  return {
    pressSystemBack: () =>
      performAction(() => [...backListeners].reverse().some((listener) => listener())),
    moveToBackground: () => setAppState('background'),
    returnToForeground: () => setAppState('active'),
  };
}
