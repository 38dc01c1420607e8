import { type StepEvent, stepCounterModule } from '../../../../modules/step-counter';
import type { StepCounter } from '../StepCounter';
import { getPermission, openSettings, requestPermission } from './motionPermission';

/** Longer than the 10 s by which Android may delay a step event. */
const MAX_INTERVAL_MS = 16_000;

let recentEvents: readonly StepEvent[] = [];

/** Intervals run between the sensor's own timestamps, so a delayed event does not distort them. */
export const deviceStepCounter: StepCounter = {
  getPermission,
  requestPermission,
  openSettings,

  startCounting() {
    recentEvents = [];
    return stepCounterModule.startCounting();
  },

  stopCounting: () => stepCounterModule.stopCounting(),

  async readRecentSteps() {
    const latest = await stepCounterModule.getLatestEvent();
    if (!latest || latest.uptimeMs === recentEvents.at(-1)?.uptimeMs) return null;

    recentEvents = [...recentEvents, latest].filter(
      ({ uptimeMs }) => latest.uptimeMs - uptimeMs <= MAX_INTERVAL_MS,
    );
    const [oldest] = recentEvents;
    if (oldest === latest) return null;
    return {
      stepCount: latest.totalStepCount - oldest.totalStepCount,
      durationMs: latest.uptimeMs - oldest.uptimeMs,
    };
  },
};
