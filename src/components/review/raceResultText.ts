import { MAX_SKIPPED_FRACTION } from '../../engine/race/Course';
import { t } from '../../i18n';
import type { RunSummary } from '../../types/run';
import { formatDuration, formatPercent } from '../../utils/format';

interface RaceResultText {
  headline: string;
  explanation: string;
}

/** Describes a race against the best that its route had at the time. */
export function describeRaceResult(run: RunSummary): RaceResultText {
  const { raceMs, previousBestMs, incompleteReason } = run;
  if (raceMs === null) {
    return {
      headline: t('history.result.incomplete'),
      explanation: t(`history.result.incompleteReasons.${incompleteReason ?? 'notFinished'}`, {
        limit: formatPercent(MAX_SKIPPED_FRACTION),
      }),
    };
  }
  if (previousBestMs === null) {
    return { headline: t('history.result.newBest'), explanation: t('history.result.firstBest') };
  }

  const gapMs = previousBestMs - raceMs;
  const values = { gap: formatDuration(gapMs), time: formatDuration(previousBestMs) };
  if (run.result === 'newBest') {
    return {
      headline: t('history.result.newBest'),
      explanation: t('history.result.faster', values),
    };
  }
  return gapMs === 0
    ? { headline: t('history.result.tie'), explanation: t('history.result.olderBestStays', values) }
    : { headline: t('history.result.finished'), explanation: t('history.result.slower', values) };
}

/** Returns null unless the run completed a race against a ghost other than the best. */
export function describeGhostResult({ raceMs, ghostKind, ghostMs }: RunSummary): string | null {
  if (raceMs === null || ghostMs === null || ghostKind === null || ghostKind === 'best')
    return null;
  const gapMs = ghostMs - raceMs;
  const values = {
    gap: formatDuration(gapMs),
    ghost: t(`run.ghosts.${ghostKind}`),
    time: formatDuration(ghostMs),
  };
  if (gapMs === 0) return t('history.result.tiedWithGhost', values);
  return t(gapMs > 0 ? 'history.result.aheadOfGhost' : 'history.result.behindGhost', values);
}
