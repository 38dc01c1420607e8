import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLibraryStore } from '../../hooks/useStores';
import { BORDER } from '../../theme/borders';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import TextRow from '../common/TextRow';
import AttemptOffers from '../routes/AttemptOffers';
import { describeAttempt } from '../routes/attemptText';

interface RunRouteSectionProps {
  run: RunSummary;
  route: Route;
}

/** Links an attempt to its route. The route's source run also offers the runs that complete it. */
export default function RunRouteSection({ run, route }: RunRouteSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runs = useLibraryStore((state) => state.runs);
  const routes = useMemo(() => [route], [route]);
  const { time, comparison } = describeAttempt(run, route);

  return (
    <>
      <View style={BORDER}>
        <TextRow
          icon="routes"
          label={t('history.detail.openRoute', { name: route.name })}
          subtitle={`${time} · ${comparison}`}
          onPress={() => navigation.navigate('RouteDetail', { routeId: route.id }, { pop: true })}
        />
      </View>
      {route.sourceRunId === run.id && (
        <AttemptOffers runs={runs} routes={routes} isInitiallyCollapsed />
      )}
    </>
  );
}
