import { useTranslation } from 'react-i18next';
import type { TimeRange } from '../types/sampleSelection';
import { useRuntime } from './useRuntime';
import { useToastStore } from './useStores';

/**
 * Returns a function that makes a route of a saved run, or of a part of it, and shows the outcome.
 * It resolves to false when the route would be too short.
 */
export function useMakeRoute(runId: string): (name: string, part?: TimeRange) => Promise<boolean> {
  const { t } = useTranslation();
  const { createRouteFromRun } = useRuntime().library;
  const showToast = useToastStore((state) => state.showToast);

  return async (name, part) => {
    const route = await createRouteFromRun(runId, name, part);
    showToast(t(route ? 'history.detail.routeMade' : 'history.detail.routeTooShort'));
    return route !== null;
  };
}
