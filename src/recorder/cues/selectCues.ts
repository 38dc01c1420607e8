import { getRouteRace } from '../../engine/getRouteRace';
import { determineRaceResult } from '../../engine/race/raceResult';
import { computeSplitDurationMs } from '../../engine/stats/splits';
import type { LiveRun, RunMetrics } from '../../types/liveRun';
import type { Sample } from '../../types/sample';
import type { Cue } from './Cue';

/** A gap this close to zero does not change the lead. */
const LEAD_DEAD_BAND_MS = 3000;
/** The moving time between lead cues, and between the race start and the first one. */
const LEAD_COOLDOWN_MS = 30_000;
/** Limits the cues of a runner who follows the edge of the course corridor. */
const COURSE_COOLDOWN_MS = 10_000;

type Lead = 'leadTaken' | 'leadLost';

/** What the runner was last told. A change during a cooldown is announced after it, if it lasts. */
export interface CueState {
  lead: Lead | null;
  leadMovingMs: number;
  isOffCourse: boolean;
  courseMovingMs: number;
  isGpsLost: boolean;
}

interface CueInput {
  run: LiveRun;
  previousRun: LiveRun;
  samples: readonly Sample[];
  splitLengthM: number;
}

type CueRule = (input: CueInput, state: CueState) => Cue | null;

function getRacingGapMs({ race }: RunMetrics): number | null {
  return race?.phase === 'racing' && !race.isOffCourse ? race.gapMs : null;
}

function getLead(metrics: RunMetrics): Lead | null {
  const gapMs = getRacingGapMs(metrics);
  if (gapMs === null || Math.abs(gapMs) < LEAD_DEAD_BAND_MS) return null;
  return gapMs > 0 ? 'leadTaken' : 'leadLost';
}

const selectPauseCue: CueRule = ({ run, previousRun }) => {
  const { status } = run.metrics;
  if (status === previousRun.metrics.status || status === 'finishing') return null;
  return { kind: status === 'recording' ? 'resumed' : status };
};

/** A runner who has paused may be indoors, and needs no signal. */
const selectGpsCue: CueRule = ({ run: { metrics } }, state) => {
  const isGpsLost = metrics.gpsState === 'lost';
  if (isGpsLost === state.isGpsLost || metrics.status === 'paused') return null;
  return { kind: isGpsLost ? 'gpsLost' : 'gpsRestored' };
};

const selectRaceStartCue: CueRule = ({ run, previousRun }) =>
  previousRun.metrics.race?.phase === 'toStart' && run.metrics.race?.phase === 'racing'
    ? { kind: 'raceStart' }
    : null;

const selectCourseCue: CueRule = ({ run }, state) => {
  const { race, movingMs } = run.metrics;
  if (race?.phase !== 'racing' || race.isOffCourse === state.isOffCourse) return null;
  if (movingMs - state.courseMovingMs < COURSE_COOLDOWN_MS) return null;
  return { kind: race.isOffCourse ? 'offCourse' : 'backOnCourse' };
};

const selectLeadCue: CueRule = ({ run: { metrics } }, state) => {
  const lead = getLead(metrics);
  if (lead === null || lead === state.lead) return null;
  return metrics.movingMs - state.leadMovingMs < LEAD_COOLDOWN_MS ? null : { kind: lead };
};

/** When a signal gap spans several splits, only the last one is announced. */
const selectSplitCue: CueRule = ({ run: { metrics }, previousRun, samples, splitLengthM }) => {
  const splitNumber = Math.floor(metrics.distanceM / splitLengthM);
  if (splitNumber <= Math.floor(previousRun.metrics.distanceM / splitLengthM)) return null;
  const durationMs = computeSplitDurationMs({ ...metrics, samples }, splitNumber - 1, splitLengthM);
  return { kind: 'split', splitNumber, durationMs, gapMs: getRacingGapMs(metrics) };
};

function selectResultCue({ run, previousRun }: CueInput): Cue | null {
  const { race } = run.metrics;
  if (!race?.isRaceTimeFinal || previousRun.metrics.race?.isRaceTimeFinal) return null;
  const bestMs = getRouteRace(run.plan)?.bestMs ?? null;
  const result = determineRaceResult(race.phase === 'complete' ? race.raceMs : null, bestMs);
  if (result === 'incomplete') return { kind: 'raceIncomplete' };
  return { kind: result, raceMs: race.raceMs, bestMs, gapMs: race.gapMs };
}

/** In the order in which simultaneous cues are spoken. */
const RULES: readonly CueRule[] = [
  selectPauseCue,
  selectGpsCue,
  selectRaceStartCue,
  selectCourseCue,
  selectLeadCue,
  selectSplitCue,
  selectResultCue,
];

/** Treats everything in a run's first snapshot as known, so that a resumed Draft repeats nothing. */
export function createCueState({ metrics }: LiveRun): CueState {
  return {
    lead: getLead(metrics),
    leadMovingMs: metrics.movingMs,
    isOffCourse: metrics.race?.isOffCourse ?? false,
    courseMovingMs: -Infinity,
    isGpsLost: metrics.gpsState === 'lost',
  };
}

/** Returns the state after cue was played at the run's movingMs. */
export function reduceCueState(state: CueState, { kind }: Cue, movingMs: number): CueState {
  if (kind === 'raceStart') return { ...state, leadMovingMs: movingMs };
  if (kind === 'leadTaken' || kind === 'leadLost') {
    return { ...state, lead: kind, leadMovingMs: movingMs };
  }
  if (kind === 'offCourse' || kind === 'backOnCourse') {
    return { ...state, isOffCourse: kind === 'offCourse', courseMovingMs: movingMs };
  }
  if (kind === 'gpsLost' || kind === 'gpsRestored') {
    return { ...state, isGpsLost: kind === 'gpsLost' };
  }
  return state;
}

/** Returns the cues for the change between two consecutive snapshots of one run. */
export function selectCues(input: CueInput, state: CueState): Cue[] {
  const { status, distanceM, movingMs } = input.run.metrics;
  if (status === 'finishing') {
    const finishCue: Cue = { kind: 'runFinish', distanceM, movingMs };
    return [selectResultCue(input), finishCue].filter((cue) => cue !== null);
  }
  const cues: Cue[] = [];
  for (let index = 0; index < RULES.length; index += 1) {
    const cue = RULES[index](input, state);
    if (cue) cues.push(cue);
  }
  return cues;
}
