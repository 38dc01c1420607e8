import { isSameYear } from 'date-fns/isSameYear';
import { classifyFinish, getBestMs } from '../../engine/race/liveRace';
import type { RunMetrics } from '../../types/liveRun';
import { getRunDate } from '../../utils/formatDate';
import { type CueRule, type CueRuleFactory, getRacingGapMs } from './CueRule';

/** A gap this close to zero does not change the lead. */
const LEAD_DEAD_BAND_MS = 3000;
/** A new lead is announced once it has held for this much moving time. */
const LEAD_HOLD_MS = 20_000;
/** Limits the cues of a runner who crosses many earlier runs. */
const PATH_GHOST_COOLDOWN_MS = 60_000;
/** Descending. */
const TO_GO_DISTANCES_M = [500, 200];
const TO_GO_STEP_M = 50;

function getLead(metrics: RunMetrics): 'leadTaken' | 'leadLost' | null {
  const gapMs = getRacingGapMs(metrics);
  if (gapMs === null || Math.abs(gapMs) < LEAD_DEAD_BAND_MS) return null;
  return gapMs > 0 ? 'leadTaken' : 'leadLost';
}

export const createLeadRule: CueRuleFactory = (firstRun) => {
  let announcedLead = getLead(firstRun.metrics);
  let current = { lead: announcedLead, sinceMs: 0 };
  return ({ metrics }) => {
    const lead = getLead(metrics);
    if (lead !== current.lead) current = { lead, sinceMs: metrics.movingMs };
    if (lead === null || lead === announcedLead) return null;
    if (metrics.movingMs - current.sinceMs < LEAD_HOLD_MS) return null;
    announcedLead = lead;
    return { kind: lead };
  };
};

/** After a signal gap or a detour, it gives the distance that really remains, once. */
export const createToGoRule: CueRuleFactory = (firstRun) => {
  const firstRemainingM = firstRun.metrics.race?.remainingM ?? 0;
  const pendingDistancesM = TO_GO_DISTANCES_M.filter((distanceM) => distanceM < firstRemainingM);
  return ({ metrics }) => {
    const { race } = metrics;
    if (race?.phase !== 'racing' || race.remainingM === null) return null;
    if (pendingDistancesM.length === 0 || race.remainingM > pendingDistancesM[0]) return null;
    while (race.remainingM <= pendingDistancesM[0]) pendingDistancesM.shift();
    const remainingM = Math.ceil(race.remainingM / TO_GO_STEP_M) * TO_GO_STEP_M;
    return { kind: 'toGo', remainingM, gapMs: getRacingGapMs(metrics) };
  };
};

export const createPathGhostRule: CueRuleFactory = (firstRun) => {
  let announcedRunId = firstRun.metrics.race?.pathGhost?.runId;
  let cooldownStartMs = -Infinity;
  return ({ plan, metrics }) => {
    const ghostRun = metrics.race?.pathGhost;
    if (ghostRun?.runId === announcedRunId) return null;
    if (metrics.movingMs - cooldownStartMs < PATH_GHOST_COOLDOWN_MS) return null;
    announcedRunId = ghostRun?.runId;
    cooldownStartMs = metrics.movingMs;
    if (!ghostRun) return { kind: 'newGround' };
    return {
      kind: 'pathGhost',
      ghostRun,
      isSameYear: isSameYear(getRunDate(ghostRun), getRunDate(plan)),
    };
  };
};

/** Once: when the race can no longer complete, when its time is final, or else at FINISH. */
export const selectResultCue: CueRule = ({ plan, metrics: { race } }, previousRun) => {
  const previousRace = previousRun.metrics.race;
  if (!race || !previousRace || !plan.race) return null;
  if (race.phase === 'incomplete') {
    return previousRace.phase === 'incomplete' ? null : { kind: 'courseSkipped' };
  }
  if (!race.isRaceTimeFinal || previousRace.isRaceTimeFinal) return null;
  const { raceMs, gapMs } = race;
  if (plan.race.kind === 'anyPath') {
    return gapMs === null ? null : { kind: 'anyPathResult', gapMs, racedM: race.progressM };
  }
  if (race.phase !== 'complete') return { kind: 'raceIncomplete' };
  return { kind: classifyFinish(raceMs, plan.race), raceMs, bestMs: getBestMs(plan.race), gapMs };
};
