import { classifyFinish } from '../engine/race/liveRace';
import { t } from '../i18n';
import type { ReturnVector, Turn } from '../types/guidance';
import type { LiveRun, RunPlan } from '../types/liveRun';
import type { Units } from '../types/profile';
import type { RaceMetrics, RacePlan } from '../types/race';
import { formatDuration, formatGap } from './format';
import { formatRunDate } from './formatDate';
import {
  formatDistanceAhead,
  formatDistanceToStart,
  formatGapWithDirection,
  getStanding,
  type Standing,
} from './formatRace';
import { formatRaceTitle } from './formatRaceTitle';
import { memoizeLast } from './memoizeLast';

/** A turn is shown from this distance. */
const MAX_TURN_DISTANCE_M = 300;

/** The two lines that sum up a race. A detail of 24 glyphs fits the narrowest screen. */
export interface RaceStatus {
  headline: string;
  detail: string;
  /** Absent when the headline is neither a gap nor a result. */
  standing?: Standing;
}

/** Cached, because the lock screen and Live run ask at every update. */
export const formatRunTitle = memoizeLast((plan: RunPlan, units: Units): string =>
  plan.race ? formatRaceTitle(plan.race, units) : t(`run.modes.${plan.mode}`),
);

/** Formats the ghost of ANY PATH as `VS 3 MAR 2026`. Cached like formatRunTitle. */
export const formatPathGhost = memoizeLast((startedAt: string, utcOffsetMinutes: number): string =>
  t('run.race.opponent', { ghost: formatRunDate({ startedAt, utcOffsetMinutes }) }),
);

function formatOpponent(plan: RacePlan): string | null {
  if (plan.kind === 'anyPath' || plan.ghost === null) return null;
  return t('run.race.opponent', { ghost: t(`run.ghosts.${plan.ghost.kind}`) });
}

function formatOutlook({ pathGhost, projectedRaceMs }: RaceMetrics, plan: RacePlan): string {
  if (pathGhost) return formatPathGhost(pathGhost.startedAt, pathGhost.utcOffsetMinutes);
  if (projectedRaceMs === null) return formatOpponent(plan) ?? t('run.race.firstGhost');
  return t('run.race.projected', { time: formatDuration(projectedRaceMs) });
}

function formatTurn(turn: Turn | null, { progressM }: RaceMetrics, units: Units): string | null {
  if (turn === null || turn.offsetM - progressM > MAX_TURN_DISTANCE_M) return null;
  const distance = formatDistanceAhead(turn.offsetM - progressM, units);
  return t(`run.guidance.turns.${turn.direction}`, { distance });
}

function formatReturnVector({ distanceM, direction }: ReturnVector, units: Units): RaceStatus {
  return {
    headline: `${t(`run.guidance.arrows.${direction}`)} ${formatDistanceAhead(distanceM, units)}`,
    detail: t(`run.guidance.directions.${direction}`),
  };
}

/** With no ghost, the next turn or the distance to go is the headline. */
function formatProgress(
  race: RaceMetrics,
  plan: RacePlan,
  turn: string | null,
  units: Units,
): RaceStatus {
  const { gapMs, remainingM } = race;
  if (gapMs === null) {
    const distance = formatDistanceAhead(remainingM ?? 0, units);
    return {
      headline: turn ?? t('run.race.toGo', { distance }),
      detail: formatOutlook(race, plan),
    };
  }
  return {
    headline: formatGapWithDirection(gapMs),
    detail: turn ?? formatOutlook(race, plan),
    standing: getStanding(gapMs),
  };
}

/** Cached like formatRunTitle, because a result stays until FINISH. */
const formatResult = memoizeLast(
  (raceMs: number, gapMs: number | null, plan: RacePlan): RaceStatus => {
    const finishKind = classifyFinish(raceMs, plan);
    const opponent = formatOpponent(plan);
    return {
      headline: t(`run.race.${finishKind}`, { time: formatDuration(raceMs) }),
      detail: opponent === null ? t('run.race.finishHint') : `${formatGap(gapMs)} ${opponent}`,
      standing: finishKind === 'finished' ? getStanding(gapMs ?? 0) : 'ahead',
    };
  },
);

/** Returns null unless run is a race. Directions take precedence over the gap. */
export function formatRaceStatus(run: LiveRun, units: Units): RaceStatus | null {
  const { guidance } = run;
  const { race } = run.metrics;
  const plan = run.plan.race;
  if (!race || !plan) return null;
  if (guidance?.isWrongWay) {
    return { headline: t('run.guidance.turnAround'), detail: t('run.guidance.wrongWay') };
  }
  if (guidance?.returnVector) return formatReturnVector(guidance.returnVector, units);

  switch (race.phase) {
    case 'toStart':
      return {
        headline:
          race.distanceToStartM === null
            ? t('run.race.goToStart')
            : formatDistanceToStart(race.distanceToStartM, units),
        detail: t('run.race.startHint'),
      };
    case 'racing':
      return formatProgress(race, plan, formatTurn(guidance?.nextTurn ?? null, race, units), units);
    case 'newGround':
      return {
        headline: t('run.race.newGround'),
        detail: race.gapMs === null ? t('run.race.firstGhost') : formatGapWithDirection(race.gapMs),
      };
    case 'complete':
      return formatResult(race.raceMs, race.gapMs, plan);
    case 'incomplete':
      return { headline: t('run.race.incomplete'), detail: t('run.race.skipped') };
  }
}
