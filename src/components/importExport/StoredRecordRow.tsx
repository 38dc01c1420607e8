import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import RunRow from '../history/RunRow';
import RouteCard from '../routes/RouteCard';

interface StoredRecordRowProps {
  /** The id of a run or a route. */
  recordId: string;
}

export default function StoredRecordRow({ recordId }: StoredRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const run = useLibraryStore((state) => state.runs.find(({ id }) => id === recordId));
  const route = useSavedRoute(recordId);

  if (run) return <RunRow run={run} />;
  if (route) {
    return (
      <RouteCard
        route={route}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      />
    );
  }
  return (
    <Card>
      <PixelText variant="label">{t('importExport.import.deleted')}</PixelText>
    </Card>
  );
}
