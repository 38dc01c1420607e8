import { millisecondsInMinute } from 'date-fns/constants';
import type { StepCounter } from '../../services/stepCounter/StepCounter';
import type { RecorderListener } from '../RunRecorder';
import type { SensorCache } from '../SensorCache';
import { createSensorPoller, type PollingDependencies } from './sensorPolling';

/** How far back an interval starts. One that spans START or a resume would include a standstill. */
const STEP_LOOKBACK_MS = 18_000;

interface CadenceDependencies extends PollingDependencies {
  stepCounter: StepCounter;
  sensorCache: SensorCache;
}

/** Reports the phone's cadence during a run. The first run prompts for the permission. */
export function createCadenceReader(dependencies: CadenceDependencies): RecorderListener {
  const { stepCounter, sensorCache, clock } = dependencies;
  let statusChangedAtMs = -Infinity;

  async function startCountingIfAllowed(): Promise<boolean> {
    const isAllowed = (await stepCounter.requestPermission()) === 'granted';
    if (isAllowed) await stepCounter.startCounting();
    return isAllowed;
  }

  const pollSensor = createSensorPoller(dependencies, () => {
    const hasStarted = startCountingIfAllowed();
    return {
      async poll() {
        const steps = (await hasStarted) ? await stepCounter.readRecentSteps(clock.now()) : null;
        if (!steps || Math.abs(clock.now() - statusChangedAtMs) < STEP_LOOKBACK_MS) return;
        const cadence = (steps.stepCount * millisecondsInMinute) / steps.durationMs;
        sensorCache.setReading('cadence', 'phone', cadence);
      },
      async stop() {
        if (await hasStarted) await stepCounter.stopCounting();
      },
    };
  });
  return (run, previousRun) => {
    if (run?.metrics.status !== previousRun?.metrics.status) statusChangedAtMs = clock.now();
    return pollSensor(run, previousRun);
  };
}
