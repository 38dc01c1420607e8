import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DeletedRecordScreen from '../../components/review/DeletedRecordScreen';
import RouteNameDialog from '../../components/routes/RouteNameDialog';
import RangeScreen from '../../components/trim/RangeScreen';
import { getStoredSamplesKey } from '../../hooks/useLoadedRun';
import { useMakeRoute } from '../../hooks/useMakeRoute';
import { useSavedRun } from '../../hooks/useSavedRun';
import type { RootScreenProps } from '../../types/navigation';
import type { TimeRange } from '../../types/sampleSelection';

/** Makes a route of a part of a run, such as an event between its warm-up and cool-down. */
export default function RoutePartScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RoutePart'>): ReactElement {
  const { t } = useTranslation();
  const run = useSavedRun(params.runId);
  const makeRoute = useMakeRoute(params.runId);
  const [part, setPart] = useState<TimeRange>();
  const [isNaming, setIsNaming] = useState(false);
  if (!run) return <DeletedRecordScreen kind="run" />;

  async function saveRoute(name: string): Promise<void> {
    if (await makeRoute(name, part)) navigation.goBack();
  }

  return (
    <>
      <RangeScreen
        key={getStoredSamplesKey(run)}
        title={t('history.detail.makeRoute')}
        hint={t('trim.routeHint')}
        submitLabel={t('trim.next')}
        summary={run}
        bounds={run.trim}
        onSubmit={(range) => {
          setPart(range ?? undefined);
          setIsNaming(true);
        }}
      />
      {isNaming && (
        <RouteNameDialog
          title={t('history.detail.makeRoute')}
          initialName={params.name}
          onSave={saveRoute}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
