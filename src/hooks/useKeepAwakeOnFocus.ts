import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwakeOnFocus(): void {
  const { keepAwake, logError } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate().catch(logError);
      return () => void keepAwake.deactivate().catch(logError);
    }, [keepAwake, logError]),
  );
}
