import { t } from '../../i18n';
import type { Route } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { formatDuration, formatPercent } from '../../utils/format';

interface AttemptText {
  time: string;
  comparison: string;
}

/** Describes an attempt against the current best of its route. */
export function describeAttempt(run: RunSummary, route: Route): AttemptText {
  if (run.raceMs === null) {
    return {
      time: t('history.result.incomplete'),
      comparison: t('routes.attempts.progress', { progress: formatPercent(run.courseProgress) }),
    };
  }
  const time = formatDuration(run.raceMs);
  if (!run.isCounted || route.bestMs === null)
    return { time, comparison: t('history.result.notCounted') };
  if (run.id === route.bestRunId) return { time, comparison: t('routes.attempts.best') };
  const gapMs = route.bestMs - run.raceMs;
  if (gapMs === 0) return { time, comparison: t('routes.attempts.tied') };
  return { time, comparison: t('routes.attempts.slower', { gap: formatDuration(gapMs) }) };
}
