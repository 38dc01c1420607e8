import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwakeOnFocus } from '../../hooks/useKeepAwakeOnFocus';
import { useFileTaskStore } from '../../hooks/useStores';
import type { FileTaskKind } from '../../stores/fileTaskStore';
import { formatPercent } from '../../utils/format';
import Button from '../common/Button';
import LabelRow from '../common/LabelRow';
import ProgressBar from '../common/ProgressBar';

interface FileTaskProgressProps {
  kind: FileTaskKind;
}

/** Also keeps the screen on, because a locked phone suspends the task. */
export default function FileTaskProgress({ kind }: FileTaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const progress = useFileTaskStore((state) => state.progress);
  const cancelTask = useFileTaskStore((state) => state.cancelTask);
  const title = t(`importExport.progress.${kind}`);
  useKeepAwakeOnFocus();

  return (
    <>
      <LabelRow labels={[title, formatPercent(progress)]} color="default" />
      <ProgressBar progress={progress} accessibilityLabel={title} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        accessibilityLabel={t('common.cancel')}
        onPress={cancelTask}
      />
    </>
  );
}
