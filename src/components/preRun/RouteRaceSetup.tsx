import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listAttempts, selectGhost } from '../../engine/history/attempts';
import { useRuntime } from '../../hooks/useRuntime';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import type { GhostChoice } from '../../types/race';
import { formatCompactDate, getRunDate } from '../../utils/formatDate';
import Banner from '../common/Banner';
import CoursePreview from './CoursePreview';
import GhostPicker, { type GhostOption } from './GhostPicker';
import PreRunLayout from './PreRunLayout';

interface RouteRaceSetupProps {
  routeId: string;
  /** An attempt that is offered beside the best and the last, and selected at first. */
  attemptId?: string;
}

export default function RouteRaceSetup({ routeId, attemptId }: RouteRaceSetupProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const route = useSavedRoute(routeId);
  const runs = useLibraryStore((state) => state.runs);
  const attempts = useMemo(() => listAttempts(runs, routeId), [runs, routeId]);
  const [ghostChoice, setGhostChoice] = useState<GhostChoice>(
    attemptId === undefined ? { kind: 'best' } : { kind: 'attempt', runId: attemptId },
  );

  const options: GhostOption[] = [
    { choice: { kind: 'best' }, label: t('preRun.ghosts.best') },
    { choice: { kind: 'last' }, label: t('preRun.ghosts.last') },
  ];
  const attempt = attempts.find(({ id }) => id === attemptId);
  if (attempt) {
    const label = formatCompactDate(getRunDate(attempt), clock.now());
    options.push({ choice: { kind: 'attempt', runId: attempt.id }, label });
  }

  return (
    <PreRunLayout
      title={t('run.modes.ghost')}
      request={route ? { mode: 'ghost', routeId, ghostChoice } : null}
    >
      {(position) =>
        route ? (
          <>
            <GhostPicker
              lengthM={route.lengthM}
              ghostMs={selectGhost(attempts, ghostChoice)?.raceMs ?? null}
              options={options}
              selectedKind={ghostChoice.kind}
              onChoiceChange={setGhostChoice}
            />
            <CoursePreview route={route} position={position} />
          </>
        ) : (
          <Banner icon="warning" message={t('routes.detail.missing')} />
        )
      }
    </PreRunLayout>
  );
}
