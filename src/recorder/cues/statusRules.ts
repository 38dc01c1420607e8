import { millisecondsInMinute } from 'date-fns/constants';
import { computeDistanceM } from '../../engine/geo/distance';
import type { Coordinate } from '../../types/geo';
import { type CueRuleFactory, getSampledDistanceM } from './CueRule';

/** GPS drift at a standstill stays within this distance. */
const STANDSTILL_RADIUS_M = 35;
const REMINDER_STANDSTILL_MS = 10 * millisecondsInMinute;
/** While the runner moves, their position is compared only this often. */
const STANDSTILL_CHECK_INTERVAL_MS = 10_000;
/** At this cadence the run goes on although the position does not change, as on a treadmill. */
const MIN_ACTIVE_CADENCE = 120;
/** A runner who goes on this far after the reminder can be reminded again. */
const REMINDER_RESET_DISTANCE_M = 500;

function hasLeft(origin: Coordinate | null, position: Coordinate | null): boolean {
  if (!origin || !position) return origin !== position;
  return computeDistanceM(origin, position) > STANDSTILL_RADIUS_M;
}

/** Drift can end an auto-pause, so its end is announced once the runner has left the stop. */
const createPauseRule: CueRuleFactory = (firstRun) => {
  let announced = firstRun.metrics;
  return ({ metrics }, previousRun) => {
    const { status, position } = metrics;
    if (previousRun.metrics.status === 'finishing') announced = previousRun.metrics;
    if (status === announced.status || status === 'finishing') return null;
    const isAutoResume = announced.status === 'autoPaused' && status === 'recording';
    if (isAutoResume && !hasLeft(announced.position, position)) return null;
    announced = metrics;
    return { kind: status === 'recording' ? 'resumed' : status };
  };
};

/** A runner who has paused may be indoors, and needs no signal. */
const createGpsRule: CueRuleFactory = (firstRun) => {
  let wasLost = firstRun.metrics.gpsState === 'lost';
  return ({ metrics }) => {
    const isLost = metrics.gpsState === 'lost';
    if (isLost === wasLost || metrics.status === 'paused') return null;
    wasLost = isLost;
    return { kind: isLost ? 'gpsLost' : 'gpsRestored' };
  };
};

/** A standstill counts in every status, and also with no signal. */
const createFinishReminderRule: CueRuleFactory = (firstRun, context) => {
  const { clock } = context;
  let stop = { position: firstRun.metrics.position, sinceMs: clock.now(), isReminded: false };
  let remindedAtM = -Infinity;
  return ({ metrics: { position, isRiding }, sensors }) => {
    const nowMs = clock.now();
    if (Math.abs(nowMs - stop.sinceMs) < STANDSTILL_CHECK_INTERVAL_MS) return null;
    if (hasLeft(stop.position, position) || (sensors.cadence ?? 0) >= MIN_ACTIVE_CADENCE) {
      stop = { position, sinceMs: nowMs, isReminded: false };
    }
    if (stop.isReminded || (!isRiding && nowMs - stop.sinceMs < REMINDER_STANDSTILL_MS))
      return null;
    const distanceM = getSampledDistanceM(context);
    if (distanceM - remindedAtM < REMINDER_RESET_DISTANCE_M) return null;
    stop.isReminded = true;
    remindedAtM = distanceM;
    return { kind: 'finishReminder' };
  };
};

export const STATUS_RULES = [createPauseRule, createGpsRule, createFinishReminderRule];
