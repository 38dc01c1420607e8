import type { Clock } from '../../services/clock/Clock';
import type { LiveDisplay } from '../../services/liveDisplay/LiveDisplay';
import type { LiveRun } from '../../types/liveRun';
import type { Profile } from '../../types/profile';
import { isRunActive, type RecorderListener } from '../RunRecorder';
import { createContent } from './createContent';
import { type DisplayStatus, selectDisplayStatus } from './displayStatus';
import { TrailPainter } from './TrailPainter';

const UPDATE_INTERVAL_MS = 5000;

interface LiveDisplayDependencies {
  liveDisplay: LiveDisplay;
  getProfile: () => Profile;
  clock: Clock;
  logError: (error: unknown) => void;
}

/** Updates the lock screen every 5 s and at each change of status, from START until FINISH. */
export function createLiveDisplayUpdater(dependencies: LiveDisplayDependencies): RecorderListener {
  const { liveDisplay, getProfile, clock, logError } = dependencies;
  let lastCall = Promise.resolve();
  let pendingCallCount = 0;
  let lastUpdateAtMs = -Infinity;
  let lastStatus: DisplayStatus | null = null;
  let isFailing = false;
  let trailPainter = new TrailPainter();

  /** Calls run one at a time. Of consecutive failures, only the first is logged. */
  function enqueueCall(call: () => Promise<void>): void {
    pendingCallCount += 1;
    lastCall = lastCall.then(async () => {
      try {
        await call();
        isFailing = false;
      } catch (error) {
        if (!isFailing) logError(error);
        isFailing = true;
      }
      pendingCallCount -= 1;
    });
  }

  function endDisplay(): void {
    trailPainter = new TrailPainter();
    enqueueCall(() => liveDisplay.endDisplay());
  }

  function updateDisplay(run: LiveRun, previousRun: LiveRun | null): void {
    const nowMs = clock.now();
    // A periodic update is skipped while a call is pending, so a slow display builds no backlog.
    const isDue = Math.abs(nowMs - lastUpdateAtMs) >= UPDATE_INTERVAL_MS && pendingCallCount === 0;
    const status = selectDisplayStatus(run);
    // An auto-pause stops the timer even while another status is shown.
    const hasChanged = status !== lastStatus || run.metrics.status !== previousRun?.metrics.status;
    if (!isDue && !hasChanged) return;
    lastStatus = status;
    lastUpdateAtMs = nowMs;
    const content = createContent(run, getProfile(), nowMs, trailPainter);
    enqueueCall(() => liveDisplay.showContent(content));
  }

  // A crash leaves its display on the lock screen.
  endDisplay();
  return (run, previousRun) => {
    if (run && isRunActive(run)) updateDisplay(run, previousRun);
    else endDisplay();
  };
}
