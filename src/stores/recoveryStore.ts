import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Library } from '../library/Library';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { RecoveredDraft } from '../storage/DraftRepository';
import type { Draft, RunPlan } from '../types/liveRun';

/** An action rejects, and keeps the Draft, when it fails. */
interface RecoveryState {
  /** The Drafts found at launch that the runner has not dealt with. */
  drafts: readonly RecoveredDraft[];
  setDrafts: (drafts: readonly RecoveredDraft[]) => void;
  resumeDraft: (draft: Draft) => Promise<void>;
  /** Ends the run at its last flush, which makes it the finish store's finishedRun. */
  finishDraft: (draft: Draft) => Promise<void>;
  discardDraft: (draft: Draft) => Promise<void>;
}

export type RecoveryStore = StoreApi<RecoveryState>;

interface RecoveryDependencies {
  recorder: RunRecorder;
  library: Library;
}

export function createRecoveryStore({ recorder, library }: RecoveryDependencies): RecoveryStore {
  const { loadRacePlan, removeDraft } = library;
  const mutex = new Mutex();

  async function loadPlan(draft: Draft): Promise<RunPlan> {
    const { runId, mode, startedAt, utcOffsetMinutes, originDevice, autoPause } = draft;
    const race = draft.race && (await loadRacePlan(draft.race));
    return { runId, mode, startedAt, utcOffsetMinutes, originDevice, autoPause, race };
  }

  return createStore((set, get) => {
    /** Only the first of several quick choices for one Draft takes effect. */
    function resolveDraft(draft: Draft, action: () => Promise<void>): Promise<void> {
      return mutex.runExclusive(async () => {
        if (!get().drafts.some(({ runId }) => runId === draft.runId)) return;
        await action();
        set({ drafts: get().drafts.filter((otherDraft) => otherDraft !== draft) });
      });
    }

    return {
      drafts: [],
      setDrafts: (drafts) => set({ drafts }),
      resumeDraft: (draft) =>
        resolveDraft(draft, async () =>
          recorder.resumeInterruptedRun(await loadPlan(draft), draft),
        ),
      finishDraft: (draft) =>
        resolveDraft(draft, async () =>
          recorder.finishInterruptedRun(await loadPlan(draft), draft),
        ),
      discardDraft: (draft) => resolveDraft(draft, () => removeDraft(draft.runId)),
    };
  });
}
