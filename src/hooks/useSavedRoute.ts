import type { Route } from '../types/route';
import { useLibraryStore } from './useStores';

/** Returns undefined when routeId is null or the route has been deleted. */
export function useSavedRoute(routeId: string | null): Route | undefined {
  return useLibraryStore((state) => state.routes.find(({ id }) => id === routeId));
}
