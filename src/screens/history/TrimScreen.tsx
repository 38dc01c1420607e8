import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DeletedRecordScreen from '../../components/review/DeletedRecordScreen';
import RangeScreen from '../../components/trim/RangeScreen';
import { getStoredSamplesKey } from '../../hooks/useLoadedRun';
import { useRuntime } from '../../hooks/useRuntime';
import { useSavedRun } from '../../hooks/useSavedRun';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';
import type { RootScreenProps } from '../../types/navigation';

export default function TrimScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Trim'>): ReactElement {
  const { t } = useTranslation();
  const { changeSampleSelection } = useRuntime().library;
  const showSaveError = useSaveErrorToast();
  const run = useSavedRun(params.runId);
  if (!run) return <DeletedRecordScreen kind="run" />;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RangeScreen
      key={getStoredSamplesKey(run)}
      title={t('trim.title')}
      hint={t('trim.hint')}
      submitLabel={t('common.save')}
      summary={run}
      bounds={null}
      onSubmit={(trim) => changeSampleSelection(run.id, { trim }).then(closeScreen, showSaveError)}
    />
  );
}
