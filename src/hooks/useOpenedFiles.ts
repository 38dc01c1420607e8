import { useEffect } from 'react';
import { t } from '../i18n';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime } from './useRuntime';

/** Shows Import and imports each file that another app opens in Pacegeist. */
export function useOpenedFiles(): void {
  const navigation = useRootNavigation();
  const { files, importStore, toastStore } = useRuntime();

  useEffect(
    () =>
      files.addOpenedFileListener({
        onFile: (file) => {
          navigation.navigate('Import');
          void importStore.getState().importSelection([file]);
        },
        onError: (error) => toastStore.getState().showError(t('importExport.import.failed'), error),
      }),
    [files, importStore, navigation, toastStore],
  );
}
