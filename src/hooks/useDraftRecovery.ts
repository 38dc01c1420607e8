import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLikelyIndoor } from '../engine/history/finishedRun';
import type { LocationAccess } from '../services/location/LocationSource';
import type { Draft } from '../types/liveRun';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime } from './useRuntime';

type RecoveryFailure =
  | { kind: 'error'; message: string }
  | { kind: 'access'; access: Exclude<LocationAccess, 'granted'> };

/** No action rejects: one that fails sets failure and keeps the Draft. */
interface DraftRecovery {
  failure: RecoveryFailure | null;
  resumeDraft: () => Promise<void>;
  saveDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function useDraftRecovery(draft: Draft): DraftRecovery {
  const { t } = useTranslation();
  const { location, recoveryStore, finishStore, liveRunStore, logError } = useRuntime();
  const navigation = useRootNavigation();
  const [failure, setFailure] = useState<RecoveryFailure | null>(null);

  /** Reads the outcome from the stores, because only the first of two quick choices applies. */
  function openNextScreen(): void {
    const { finishedRun, savedRunId } = finishStore.getState();
    if (finishedRun) navigation.navigate('Finish');
    else if (liveRunStore.getState().run) navigation.navigate('LiveRun');
    else if (savedRunId === draft.runId) navigation.navigate('RunDetail', { runId: savedRunId });
  }

  async function applyChoice(action: () => Promise<void>, failureMessage: string): Promise<void> {
    try {
      await action();
      openNextScreen();
    } catch (error) {
      logError(error);
      setFailure({ kind: 'error', message: failureMessage });
    }
  }

  async function resumeDraft(): Promise<void> {
    // A one-time permission ends with the process that recorded the Draft.
    const { foreground } = await location.requestPermissions();
    if (foreground === 'granted') await recoveryStore.getState().resumeDraft(draft);
    else setFailure({ kind: 'access', access: foreground });
  }

  /** A build and a run with no GPS distance stay unsaved, because Finish asks for more. */
  async function saveDraft(): Promise<void> {
    await recoveryStore.getState().finishDraft(draft);
    const { finishedRun, saveRun } = finishStore.getState();
    if (finishedRun && draft.mode !== 'build' && !isLikelyIndoor(finishedRun)) await saveRun();
  }

  return {
    failure,
    resumeDraft: () => applyChoice(resumeDraft, t('app.recovery.resumeFailed')),
    saveDraft: () => applyChoice(saveDraft, t('app.recovery.saveFailed')),
    discardDraft: () =>
      applyChoice(() => recoveryStore.getState().discardDraft(draft), t('finish.discard.failed')),
  };
}
