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

/** Call this before renderApp. Returns functions that send the system's events to the screens. */
export function captureSystemEvents() {
  const backListeners = trackListeners(BackHandler, 'hardwareBackPress');
  const appStateListeners = trackListeners(AppState, 'change');
  return {
    pressSystemBack: () =>
      performAction(() => [...backListeners].reverse().some((listener) => listener())),
    returnToForeground: () =>
      performAction(() => appStateListeners.forEach((listener) => listener('active'))),
  };
}
