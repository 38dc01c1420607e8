import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import FileTaskProgress from '../../components/importExport/FileTaskProgress';
import ImportHelp from '../../components/importExport/ImportHelp';
import ImportResultList from '../../components/importExport/ImportResultList';
import { useFileTaskStore, useImportStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';

export default function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const activeKind = useFileTaskStore((state) => state.activeKind);
  const { status, resultCount, results, importFiles, continueImport } = useImportStore(
    (state) => state,
  );
  const isCancelled = status === 'cancelled';
  const hasResults = isCancelled || status === 'finished';
  const chooseLabel = t('importExport.import.chooseFiles');
  const continueLabel = t('importExport.import.continue');

  const buttons = (
    <>
      {isCancelled && (
        <Button label={continueLabel} accessibilityLabel={continueLabel} onPress={continueImport} />
      )}
      <Button
        variant={isCancelled ? 'secondary' : 'primary'}
        label={chooseLabel}
        accessibilityLabel={chooseLabel}
        onPress={importFiles}
      />
    </>
  );

  return (
    <Screen
      title={t('importExport.import.title')}
      onBack={() => navigation.goBack()}
      scrollable={!hasResults}
      footer={activeKind ? <FileTaskProgress kind={activeKind} /> : buttons}
    >
      {status === 'idle' && <ImportHelp />}
      {status === 'running' && (
        <EmptyState
          variant="loading"
          message={t('importExport.import.readCount', { count: resultCount })}
        />
      )}
      {hasResults && <ImportResultList results={results} isCancelled={isCancelled} />}
    </Screen>
  );
}
