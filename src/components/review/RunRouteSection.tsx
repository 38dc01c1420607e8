import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useLibraryStore, useToastStore } from '../../hooks/useStores';
import { BORDER } from '../../theme/borders';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import TextRow from '../common/TextRow';
import AttemptOffers from '../routes/AttemptOffers';
import { describeAttempt } from '../routes/attemptText';

interface RunRouteSectionProps {
  run: RunSummary;
  route: Route;
}

/**
 * Links an attempt to its route. The route's source run also offers the runs that complete it, and
 * a run that was counted from an offer can be removed from the route again.
 */
export default function RunRouteSection({ run, route }: RunRouteSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runs = useLibraryStore((state) => state.runs);
  const { updateRun } = useRuntime().library;
  const showError = useToastStore((state) => state.showError);
  const routes = useMemo(() => [route], [route]);
  const { time, comparison } = describeAttempt(run, route);
  const isSourceRun = route.sourceRunId === run.id;
  const isCountedRun = !isSourceRun && run.result === null;

  async function removeFromRoute(): Promise<void> {
    try {
      await updateRun(run.id, { routeId: null, raceMs: null, courseProgress: null });
    } catch (error) {
      showError(t('history.notSaved'), error);
    }
  }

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
      {isSourceRun && <AttemptOffers runs={runs} routes={routes} isInitiallyCollapsed />}
      {isCountedRun && (
        <Button
          variant="secondary"
          label={t('routes.offers.undo')}
          accessibilityLabel={t('routes.offers.undo')}
          onPress={removeFromRoute}
        />
      )}
    </>
  );
}
