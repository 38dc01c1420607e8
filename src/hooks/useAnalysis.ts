import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AnalysisState } from '../stores/analysisStore';
import { runInForeground } from './runInForeground';
import { useForegroundStore } from './useForegroundStore';
import { useRuntime } from './useRuntime';

/**
 * Selects from the records and found routes, and keeps them up to date while the screen is visible.
 * The search never continues in the background, where iOS ends an app that keeps the CPU busy.
 */
export function useAnalysis<Slice>(selector: (state: AnalysisState) => Slice): Slice {
  const { analysisStore } = useRuntime();
  useFocusEffect(
    useCallback(() => runInForeground(analysisStore.getState().startAnalysis), [analysisStore]),
  );
  return useForegroundStore(analysisStore, selector);
}
