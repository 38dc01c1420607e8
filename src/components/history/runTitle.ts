import { t } from '../../i18n';
import type { Units } from '../../types/profile';
import type { RouteRecord } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { formatGapWithDirection } from '../../utils/formatRace';
import { formatRaceDistance } from '../../utils/formatRaceTitle';

function getModeLabel(run: RunSummary, units: Units): string {
  if (run.isIndoor) return t('history.indoorRun');
  if (run.anyPathRace) return t('raceChoice.anyPath.title');
  if (!run.distanceRace) return t(`history.modes.${run.mode}`);
  const distance = formatRaceDistance(run.distanceRace.distanceM, units);
  return t('raceChoice.distance.raceTitle', { distance });
}

/** A route race has no gap here, because its standing changes with the route's other attempts. */
function getResultLabel({
  isCounted,
  anyPathRace,
  distanceRace,
  result,
}: RunSummary): string | null {
  if (!isCounted) return t('history.result.notCounted');
  if (anyPathRace) {
    const { gapMs } = anyPathRace;
    return gapMs === null ? t('history.result.newGround') : formatGapWithDirection(gapMs);
  }
  if (distanceRace && distanceRace.raceMs !== null) {
    return formatGapWithDirection(distanceRace.ghost.raceMs - distanceRace.raceMs);
  }
  return distanceRace || result === 'incomplete' ? t('history.result.incomplete') : null;
}

export function getRunTitle(run: RunSummary, route: RouteRecord | undefined, units: Units): string {
  return route?.name ?? run.name ?? getModeLabel(run, units);
}

/** Returns the run's mode, unless title already says it, and its result, if it has one. */
export function listRunLabels(run: RunSummary, title: string, units: Units): string[] {
  const mode = getModeLabel(run, units);
  return [mode === title ? null : mode, getResultLabel(run)].filter((label) => label !== null);
}
