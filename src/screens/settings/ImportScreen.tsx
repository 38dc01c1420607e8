import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import PixelText from '../../components/common/PixelText';
import Screen from '../../components/common/Screen';
import FileTaskProgress from '../../components/importExport/FileTaskProgress';
import ImportResultList from '../../components/importExport/ImportResultList';
import { useFileTaskStore, useImportStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';

export default function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const activeKind = useFileTaskStore((state) => state.activeKind);
  const { fileCount, finishedFileCount, results, importFiles } = useImportStore((state) => state);
  const fileNumber = Math.min(finishedFileCount + 1, fileCount);
  const chooseLabel = t('importExport.import.chooseFiles');

  const footer = activeKind ? (
    <FileTaskProgress kind={activeKind} />
  ) : (
    <Button label={chooseLabel} accessibilityLabel={chooseLabel} onPress={importFiles} />
  );

  return (
    <Screen
      title={t('importExport.import.title')}
      onBack={() => navigation.goBack()}
      scrollable={results === null}
      footer={footer}
    >
      {fileCount === 0 && (
        <>
          <EmptyState message={t('importExport.import.intro')} />
          <Card title={t('importExport.import.filesTitle')}>
            <PixelText variant="label">{t('importExport.import.filesHelp')}</PixelText>
          </Card>
        </>
      )}
      {fileCount > 0 && results === null && (
        <EmptyState
          variant="loading"
          message={t('importExport.import.currentFile', { fileNumber, fileCount })}
        />
      )}
      {results && (
        <ImportResultList
          results={results}
          fileCount={fileCount}
          remainingFileCount={fileCount - finishedFileCount}
        />
      )}
    </Screen>
  );
}
