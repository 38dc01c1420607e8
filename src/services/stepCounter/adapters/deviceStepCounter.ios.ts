import { Pedometer } from 'expo-sensors';
import type { StepCounter } from '../StepCounter';
import { getPermission, openSettings, requestPermission } from './motionPermission';

const QUERY_DURATION_MS = 15_000;

/** Core Motion stores steps in batches, so an interval that ends now would lack the last ones. */
const QUERY_DELAY_MS = 3000;

/** expo-sensors stops live updates in the background, so this queries the system's history. */
export const deviceStepCounter: StepCounter = {
  getPermission,
  requestPermission,
  openSettings,

  // The system counts steps at all times.
  startCounting: () => Promise.resolve(),
  stopCounting: () => Promise.resolve(),

  async readRecentSteps(nowMs) {
    const endMs = nowMs - QUERY_DELAY_MS;
    const startMs = endMs - QUERY_DURATION_MS;
    const { steps } = await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs));
    return { stepCount: steps, durationMs: QUERY_DURATION_MS };
  },
};
