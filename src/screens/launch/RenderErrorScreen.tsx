import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { useFinishStore, useLiveRunStore } from '../../hooks/useStores';

interface RenderErrorScreenProps {
  onRetry: () => void;
}

/** It can end a run too, because the screen that keeps failing may be Live run or Finish. */
export default function RenderErrorScreen({ onRetry }: RenderErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasRun = useLiveRunStore((state) => state.run !== null);
  const applyCommand = useLiveRunStore((state) => state.applyCommand);
  const saveRun = useFinishStore((state) => state.saveRun);
  const hasSaveFailed = useFinishStore((state) => state.hasSaveFailed);

  async function finishAndSave(): Promise<void> {
    await applyCommand('finish');
    await saveRun();
  }

  const footer = hasRun && (
    <>
      <Banner variant="accent" message={t(hasSaveFailed ? 'finish.saveFailed' : 'app.runIsKept')} />
      <Button
        variant="secondary"
        label={t('app.finishAndSave')}
        accessibilityLabel={t('app.finishAndSave')}
        onPress={finishAndSave}
      />
    </>
  );

  return (
    <Screen title={t('app.name')} footer={footer}>
      <EmptyState
        variant="error"
        message={t('app.renderFailed')}
        action={{ label: t('app.retry'), accessibilityLabel: t('app.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
