import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import DraftDialog from '../../components/run/DraftDialog';
import { useLiveRunStore, useRecoveryStore } from '../../hooks/useStores';

/** Offers each leftover Draft in turn, while its screen is focused and no run is in progress. */
export default function RecoveryDialog(): ReactElement | null {
  const isFocused = useIsFocused();
  const hasRun = useLiveRunStore((state) => state.run !== null);
  const draft = useRecoveryStore((state) => state.drafts.at(0));

  if (!draft || hasRun || !isFocused) return null;
  return <DraftDialog key={draft.runId} draft={draft} />;
}
