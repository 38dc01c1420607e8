import { useMemo, type ReactElement } from 'react';
import { useLibraryStore } from '../../hooks/useStores';
import type { ImportResult } from '../../importExport/FileImporter';
import AttemptOffers from '../routes/AttemptOffers';

interface ImportOffersProps {
  results: readonly ImportResult[];
}

/** Matches the imported runs with every route, and the imported routes with the earlier runs. */
export default function ImportOffers({ results }: ImportOffersProps): ReactElement {
  const runs = useLibraryStore((state) => state.runs);
  const routes = useLibraryStore((state) => state.routes);
  const { importedRuns, earlierRuns, importedRoutes } = useMemo(() => {
    const ids = new Set(
      results.flatMap((result) => (result.status === 'imported' ? result.id : [])),
    );
    return {
      importedRuns: runs.filter(({ id }) => ids.has(id)),
      earlierRuns: runs.filter(({ id }) => !ids.has(id)),
      importedRoutes: routes.filter(({ id }) => ids.has(id)),
    };
  }, [results, runs, routes]);

  return (
    <>
      <AttemptOffers runs={importedRuns} routes={routes} />
      <AttemptOffers runs={earlierRuns} routes={importedRoutes} isInitiallyCollapsed />
    </>
  );
}
