import { determineRaceResult } from '../engine/race/raceResult';
import { t } from '../i18n';
import type { Units } from '../types/profile';
import type { RaceMetrics, RacePlan } from '../types/race';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatGap,
  formatShortDistanceWithUnit,
} from './format';
import { getShortUnitLengthM } from './units';

/** From this many metres or feet, a distance reads better in kilometres or miles. */
const MAX_SHORT_UNIT_COUNT = 1000;
/** Translated once, because the gap is formatted at every fix. */
const GAP_DIRECTIONS = t('run.race.gapDirections', { returnObjects: true });

export interface RaceStatusText {
  headline: string;
  detail: string;
}

/** Formats gapMs as `+0:12 AHEAD`, `-0:12 BEHIND` or `0:00 EVEN`. */
export function formatGapWithDirection(gapMs: number): string {
  const gap = formatGap(gapMs);
  if (gap === formatGap(0)) return `${gap} ${GAP_DIRECTIONS.even}`;
  return `${gap} ${gapMs > 0 ? GAP_DIRECTIONS.ahead : GAP_DIRECTIONS.behind}`;
}

/** Formats distanceM as `120 M TO START` or `2.4 KM TO START`. */
export function formatDistanceToStart(distanceM: number | null, units: Units): string {
  const isFar = (distanceM ?? 0) >= MAX_SHORT_UNIT_COUNT * getShortUnitLengthM(units);
  const distance = isFar
    ? formatDistanceWithUnit(distanceM, units, 1)
    : formatShortDistanceWithUnit(distanceM, units);
  return t('run.race.toStart', { distance });
}

function prependOpponent(detail: string, plan: RacePlan): string {
  const ghost = plan.kind === 'anyPath' ? null : plan.ghost;
  if (!ghost) return detail;
  return `${t('run.race.opponent', { ghost: t(`run.ghosts.${ghost.kind}`) })} · ${detail}`;
}

export function formatRaceStatus(race: RaceMetrics, plan: RacePlan, units: Units): RaceStatusText {
  const gap = race.gapMs === null ? null : formatGapWithDirection(race.gapMs);
  switch (race.phase) {
    case 'toStart':
      return {
        headline: formatDistanceToStart(race.distanceToStartM, units),
        detail: t('run.race.startHint'),
      };
    case 'newGround':
    case 'racing': {
      const projection = t('run.race.projected', { time: formatDuration(race.projectedRaceMs) });
      return { headline: gap ?? t('routes.noGhost'), detail: prependOpponent(projection, plan) };
    }
    case 'complete': {
      const isNewBest =
        plan.kind === 'route' && determineRaceResult(race.raceMs, plan.bestMs) === 'newBest';
      const time = formatDuration(race.raceMs);
      return {
        headline: t(isNewBest ? 'run.race.newBest' : 'run.race.finished', { time }),
        detail: prependOpponent(gap ?? t('run.race.finishHint'), plan),
      };
    }
    case 'incomplete':
      return { headline: t('history.result.incomplete'), detail: t('run.race.skipped') };
  }
}
