import type { Clock } from '../services/clock/Clock';
import type { DraftRepository } from '../storage/DraftRepository';
import type { Draft, LiveRun } from '../types/liveRun';
import { createTimestamp } from '../utils/timestamps';
import { isRunActive, type RecorderListener, type RunRecorder } from './RunRecorder';

/** A crash must lose at most 10 s, and a flush can wait up to 2.5 s for the next update. */
const FLUSH_INTERVAL_MS = 7500;

interface DraftWriterDependencies {
  recorder: RunRecorder;
  drafts: DraftRepository;
  clock: Clock;
  onFlushed: () => void;
  onFlushFailed: (error: unknown) => void;
}

function createDraft({ plan, metrics }: LiveRun, recorder: RunRecorder, nowMs: number): Draft {
  const { runId, mode, startedAt, utcOffsetMinutes, originDevice, autoPause } = plan;
  const { samples, commands, race } = recorder.getDraftContent();
  return {
    runId,
    mode,
    startedAt,
    utcOffsetMinutes,
    originDevice,
    autoPause,
    race,
    samples,
    commands,
    movingMs: metrics.movingMs,
    lastFlushAt: createTimestamp(nowMs),
  };
}

/** Flushes the Draft periodically, at each change of status, and at each update after a failure. */
export function createDraftWriter(dependencies: DraftWriterDependencies): RecorderListener {
  const { recorder, drafts, clock, onFlushed, onFlushFailed } = dependencies;
  let lastFlushAtMs = -Infinity;

  async function flushDraft(run: LiveRun): Promise<void> {
    lastFlushAtMs = clock.now();
    try {
      await drafts.writeDraft(
        createDraft(run, recorder, lastFlushAtMs),
        recorder.getProvisionalSamples(),
      );
      onFlushed();
    } catch (error) {
      lastFlushAtMs = -Infinity;
      onFlushFailed(error);
    }
  }

  return (run, previousRun) => {
    // An interrupted run ends at lastFlushAt, which another flush would move to the current time.
    if (previousRun === null && !isRunActive(run)) return undefined;
    // The absolute value keeps flushes going when the clock is set back.
    const isDue = Math.abs(clock.now() - lastFlushAtMs) >= FLUSH_INTERVAL_MS;
    const hasStatusChanged = run?.metrics.status !== previousRun?.metrics.status;
    return run && (isDue || hasStatusChanged) ? flushDraft(run) : undefined;
  };
}
