import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls refresh when the screen gains focus, and when the app returns to the foreground on it.
 * refresh must have a stable identity and must not reject.
 */
export function useRefreshOnReturn(refresh: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') refresh();
      });
      return () => subscription.remove();
    }, [refresh]),
  );
}
