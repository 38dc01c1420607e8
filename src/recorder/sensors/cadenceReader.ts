import { millisecondsInMinute } from 'date-fns/constants';
import type { StepCounter } from '../../services/stepCounter/StepCounter';
import type { SensorCache } from '../SensorCache';
import { attachSensorPolling, type PollingDependencies } from './sensorPolling';

interface CadenceDependencies extends PollingDependencies {
  stepCounter: StepCounter;
  sensorCache: SensorCache;
}

/** Reports the phone's cadence during a run. The first run prompts for the permission. */
export function attachCadenceReader(dependencies: CadenceDependencies): void {
  const { stepCounter, sensorCache, clock } = dependencies;

  async function startCountingIfAllowed(): Promise<boolean> {
    const isAllowed = (await stepCounter.requestPermission()) === 'granted';
    if (isAllowed) await stepCounter.startCounting();
    return isAllowed;
  }

  attachSensorPolling(dependencies, () => {
    const hasStarted = startCountingIfAllowed();
    return {
      async poll() {
        const steps = (await hasStarted) ? await stepCounter.readRecentSteps(clock.now()) : null;
        if (!steps) return;
        const cadence = (steps.stepCount * millisecondsInMinute) / steps.durationMs;
        sensorCache.setReading('cadence', 'phone', cadence);
      },
      async stop() {
        if (await hasStarted) await stepCounter.stopCounting();
      },
    };
  });
}
