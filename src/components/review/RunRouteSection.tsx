import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeCountedAttempt } from '../../engine/history/attemptOffers';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import { useLibraryStore } from '../../hooks/useStores';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import LinkRow from '../common/LinkRow';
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
export default memo(function RunRouteSection({ run, route }: RunRouteSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runs = useLibraryStore((state) => state.runs);
  const { updateRun } = useRuntime().library;
  const showSaveError = useSaveErrorToast();
  const routes = useMemo(() => [route], [route]);
  const { time, comparison } = describeAttempt(run, route);
  const isSourceRun = route.sourceRunId === run.id;
  const isRace = run.result !== null;
  // A race's standing is stated once, on its result card.
  const subtitle = isRace
    ? t('routes.attemptCount', { count: route.attemptCount })
    : `${time} · ${comparison}`;

  return (
    <>
      <LinkRow
        icon="routes"
        label={t('history.detail.openRoute', { name: route.name })}
        subtitle={subtitle}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id }, { pop: true })}
      />
      {isSourceRun && <AttemptOffers runs={runs} routes={routes} isInitiallyCollapsed />}
      {!isSourceRun && !isRace && (
        <Button
          variant="secondary"
          label={t('routes.offers.undo')}
          accessibilityLabel={t('routes.offers.undo')}
          onPress={() => updateRun(run.id, removeCountedAttempt(run)).catch(showSaveError)}
        />
      )}
    </>
  );
});
