import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export const systemAppLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  addListener: (onChange) => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
