import { MAX_SKIPPED_FRACTION } from '../../engine/race/Course';
import { t } from '../../i18n';
import type { AnyPathResult } from '../../types/anyPath';
import type { Units } from '../../types/profile';
import type { DistanceRaceResult, GhostKind } from '../../types/race';
import type { RunSummary } from '../../types/run';
import { formatDistanceWithUnit, formatDuration, formatPercent } from '../../utils/format';
import { formatGapWithDirection } from '../../utils/formatRace';
import { formatRaceDistance } from '../../utils/formatRaceTitle';

interface RaceResultText {
  isWon: boolean;
  headline: string;
  /** The race time, with what it was measured over. */
  time?: { value: string; unit: string };
  lines: string[];
}

interface RouteBests {
  /** The best that the race had to beat. */
  previousBestMs: number | null;
  /** The route's best today, if another run holds it. */
  currentBestMs: number | null;
}

function describeGhostGap(raceMs: number, ghostKind: GhostKind, ghostMs: number): string {
  const values = {
    gap: formatDuration(ghostMs - raceMs),
    ghost: t(`run.ghosts.${ghostKind}`),
    time: formatDuration(ghostMs),
  };
  if (raceMs === ghostMs) return t('history.result.tiedWithGhost', values);
  return t(raceMs < ghostMs ? 'history.result.aheadOfGhost' : 'history.result.behindGhost', values);
}

function describeIncompleteRace(reason: string): RaceResultText {
  return { isWon: false, headline: t('history.result.incomplete'), lines: [reason] };
}

function describeUncountedRace(): RaceResultText {
  const lines = [t('history.count.exclude.done')];
  return { isWon: false, headline: t('history.result.notCounted'), lines };
}

function compareWithBest(raceMs: number, bestMs: number | null): RaceResultText {
  if (bestMs === null) {
    return {
      isWon: true,
      headline: t('history.result.newBest'),
      lines: [t('history.result.firstBest')],
    };
  }
  const values = { gap: formatDuration(bestMs - raceMs), time: formatDuration(bestMs) };
  if (raceMs < bestMs) {
    return {
      isWon: true,
      headline: t('history.result.newBest'),
      lines: [t('history.result.faster', values)],
    };
  }
  return raceMs === bestMs
    ? {
        isWon: false,
        headline: t('history.result.tie'),
        lines: [t('history.result.olderBestStays', values)],
      }
    : {
        isWon: false,
        headline: t('history.result.finished'),
        lines: [t('history.result.slower', values)],
      };
}

function describeRouteRace(run: RunSummary, bests: RouteBests): RaceResultText {
  const { raceMs, incompleteReason, ghostKind, ghostMs } = run;
  const { previousBestMs, currentBestMs } = bests;
  if (raceMs === null) {
    return describeIncompleteRace(
      t(`history.result.incompleteReasons.${incompleteReason ?? 'notFinished'}`, {
        limit: formatPercent(MAX_SKIPPED_FRACTION),
      }),
    );
  }
  const time = { value: formatDuration(raceMs), unit: t('history.result.onCourse') };
  if (!run.isCounted) return { ...describeUncountedRace(), time };

  const text = compareWithBest(raceMs, previousBestMs);
  if (ghostKind !== null && ghostKind !== 'best' && ghostMs !== null) {
    text.lines.push(describeGhostGap(raceMs, ghostKind, ghostMs));
  }
  if (currentBestMs !== null && currentBestMs < Math.min(raceMs, previousBestMs ?? raceMs)) {
    text.lines.push(t('history.result.currentBest', { time: formatDuration(currentBestMs) }));
  }
  return { ...text, time };
}

function describeDistanceRace(
  run: RunSummary,
  race: DistanceRaceResult,
  units: Units,
): RaceResultText {
  const { raceMs, ghost } = race;
  const distance = formatRaceDistance(race.distanceM, units);
  if (raceMs === null) return describeIncompleteRace(t('history.result.shortOf', { distance }));
  const time = {
    value: formatDuration(raceMs),
    unit: t('history.result.overDistance', { distance }),
  };
  if (!run.isCounted) return { ...describeUncountedRace(), time };

  const lines = [describeGhostGap(raceMs, ghost.kind, ghost.raceMs)];
  if (raceMs < ghost.raceMs) return { isWon: true, headline: t('history.result.won'), time, lines };
  const headline = t(raceMs === ghost.raceMs ? 'history.result.tie' : 'history.result.finished');
  return { isWon: false, headline, time, lines };
}

function describeAnyPathRace(run: RunSummary, race: AnyPathResult, units: Units): RaceResultText {
  if (race.gapMs === null) {
    return {
      isWon: false,
      headline: t('history.result.newGround'),
      lines: [t('history.result.noGhost')],
    };
  }
  const racedM = Math.min(race.racedM, run.distanceM);
  return {
    isWon: Math.round(race.gapMs / 1000) > 0,
    headline: formatGapWithDirection(race.gapMs),
    lines: [
      t('history.result.racedDistance', { distance: formatDistanceWithUnit(racedM, units) }),
      t('history.result.newDistance', {
        distance: formatDistanceWithUnit(run.distanceM - racedM, units),
      }),
    ],
  };
}

/** Returns null for a run that was not a race. */
export function describeRaceResult(
  run: RunSummary,
  bests: RouteBests,
  units: Units,
): RaceResultText | null {
  if (run.anyPathRace) return describeAnyPathRace(run, run.anyPathRace, units);
  if (run.distanceRace) return describeDistanceRace(run, run.distanceRace, units);
  return run.result === null ? null : describeRouteRace(run, bests);
}
