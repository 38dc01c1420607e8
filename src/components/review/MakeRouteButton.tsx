import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import { InvalidValueError } from '../../storage/JsonStore';
import type { RunSummary } from '../../types/run';
import Button from '../common/Button';
import RouteNameDialog from '../routes/RouteNameDialog';

interface MakeRouteButtonProps {
  run: RunSummary;
}

export default function MakeRouteButton({ run }: MakeRouteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { createRouteFromRun } = useRuntime().library;
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);
  const [isNaming, setIsNaming] = useState(false);
  const label = t('history.detail.makeRoute');

  async function makeRoute(name: string): Promise<void> {
    try {
      const route = await createRouteFromRun(run.id, name);
      showToast(t(route ? 'history.detail.routeMade' : 'history.detail.routeTooShort'));
    } catch (error) {
      // The dialog shows a failed write itself, and stays open for a retry.
      if (!(error instanceof InvalidValueError)) throw error;
      showError(t('history.detail.unreadable'), error);
    }
  }

  return (
    <>
      <Button label={label} accessibilityLabel={label} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <RouteNameDialog
          title={label}
          initialName={run.name ?? ''}
          onSave={makeRoute}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
