import { useMemo, type ReactElement } from 'react';
import { useLibraryStore } from '../../hooks/useStores';
import type { ImportResult } from '../../importExport/FileImporter';
import AttemptOffers from '../routes/AttemptOffers';

interface ImportedRunOffersProps {
  results: readonly ImportResult[];
}

export default function ImportedRunOffers({ results }: ImportedRunOffersProps): ReactElement {
  const runs = useLibraryStore((state) => state.runs);
  const routes = useLibraryStore((state) => state.routes);
  const importedRuns = useMemo(() => {
    const ids = new Set(
      results.flatMap((result) => (result.status === 'imported' ? result.id : [])),
    );
    return runs.filter(({ id }) => ids.has(id));
  }, [results, runs]);

  return <AttemptOffers runs={importedRuns} routes={routes} />;
}
