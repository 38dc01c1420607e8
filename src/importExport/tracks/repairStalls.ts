import { millisecondsInSecond } from 'date-fns/constants';
import { computeDistanceM } from '../../engine/geo/distance';
import {
  computeReachM,
  MAX_SPEED_MPS,
  MAX_SUSTAINED_SPEED_MPS,
  STOP_SPEED_MPS,
} from '../../engine/samples/speed';
import { measureStraightLineM, type Step, sumLengthsM, sumSteps } from './steps';

/** A device adds what it missed within this time after a stall. */
const CATCH_UP_MS = 15_000;
/** GPS drift at a standstill stays within this distance. */
const MAX_DRIFT_M = 100;

/** The steps from startIndex up to, but without, endIndex. */
interface Stall {
  startIndex: number;
  endIndex: number;
}

function computeAverageSpeedMps(steps: readonly Step[], distanceM: number): number {
  return (distanceM * millisecondsInSecond) / sumSteps(steps, (step) => step.durationMs);
}

function isStalled({ lengthM, durationMs }: Step): boolean {
  return lengthM < computeReachM(STOP_SPEED_MPS, durationMs);
}

function listStalls(steps: readonly Step[]): Stall[] {
  const stalls: Stall[] = [];
  steps.forEach((step, index) => {
    if (!isStalled(step)) return;
    const lastStall = stalls.at(-1);
    if (lastStall?.endIndex === index) lastStall.endIndex += 1;
    else stalls.push({ startIndex: index, endIndex: index + 1 });
  });
  return stalls;
}

/** Returns the index after the last jump that follows stall, or the stall's own end without one. */
function findCatchUpEnd(steps: readonly Step[], { endIndex }: Stall): number {
  let catchUpEnd = endIndex;
  for (let index = endIndex; index < steps.length && !isStalled(steps[index]); index += 1) {
    const { from, lengthM, durationMs } = steps[index];
    if (from.t - steps[endIndex].from.t > CATCH_UP_MS) break;
    const maxSpeedMps = index === endIndex ? MAX_SUSTAINED_SPEED_MPS : MAX_SPEED_MPS;
    if (lengthM > computeReachM(maxSpeedMps, durationMs)) catchUpEnd = index + 1;
  }
  return catchUpEnd;
}

/** Spreads the jump after stall back over it, at minSpeedMps or more, so that a stop remains. */
function spreadCatchUp(steps: readonly Step[], stall: Stall, minSpeedMps: number): void {
  const catchUpEnd = findCatchUpEnd(steps, stall);
  const catchUpSteps = steps.slice(stall.endIndex, catchUpEnd);
  const allSteps = steps.slice(stall.startIndex, catchUpEnd);
  let restM = sumLengthsM(catchUpSteps);
  const speedMps = Math.max(minSpeedMps, computeAverageSpeedMps(allSteps, restM));
  for (const step of catchUpSteps) step.lengthM = 0;
  for (const step of allSteps.reverse()) {
    const addedM = Math.min(restM, computeReachM(speedMps, step.durationMs));
    step.lengthM += addedM;
    restM -= addedM;
  }
}

function travelsOnFoot(steps: readonly Step[]): boolean {
  const speedMps = computeAverageSpeedMps(steps, sumSteps(steps, measureStraightLineM));
  if (speedMps < STOP_SPEED_MPS || speedMps > MAX_SUSTAINED_SPEED_MPS) return false;
  return steps.some(({ to }) => computeDistanceM(steps[0].from, to) > MAX_DRIFT_M);
}

/** A device that stalls, as in a tunnel, adds the whole distance afterwards. This moves it back. */
export function spreadCatchUps(steps: readonly Step[]): void {
  const minSpeedMps = computeAverageSpeedMps(steps, sumLengthsM(steps)) / 2;
  for (const stall of listStalls(steps)) spreadCatchUp(steps, stall, minSpeedMps);
}

/** Gives a stall in which the runner moved the length of its positions. */
export function fillStallsFromPositions(steps: readonly Step[]): void {
  for (const { startIndex, endIndex } of listStalls(steps)) {
    const stalledSteps = steps.slice(startIndex, endIndex);
    if (!travelsOnFoot(stalledSteps)) continue;
    for (const step of stalledSteps) step.lengthM = measureStraightLineM(step);
  }
}
