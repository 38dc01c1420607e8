import { AppState } from 'react-native';

/**
 * Calls start now and whenever the app returns to the foreground, and the function that start
 * returned whenever the app goes to the background. Returns a function that ends both.
 * The iOS state `inactive` counts as foreground, because the screen is still visible.
 */
export function runInForeground(start: () => () => void): () => void {
  let stop = AppState.currentState === 'background' ? null : start();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      stop?.();
      stop = null;
    } else {
      stop ??= start();
    }
  });
  return () => {
    subscription.remove();
    stop?.();
  };
}
