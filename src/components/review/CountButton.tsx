import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import { useToastStore } from '../../hooks/useStores';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';

interface CountButtonProps {
  run: RunSummary;
}

/** Takes a run out of the bests and records, or puts it back. */
export default function CountButton({ run }: CountButtonProps): ReactElement {
  const { t } = useTranslation();
  const { updateRun } = useRuntime().library;
  const showToast = useToastStore((state) => state.showToast);
  const showSaveError = useSaveErrorToast();
  const action = run.isCounted ? 'exclude' : 'include';
  const label = t(`history.count.${action}.action`);

  const toggleCounted = (): Promise<void> =>
    updateRun(run.id, { isCounted: !run.isCounted }).then(
      () => showToast(t(`history.count.${action}.done`)),
      showSaveError,
    );

  return (
    <Button variant="secondary" label={label} accessibilityLabel={label} onPress={toggleCounted} />
  );
}
