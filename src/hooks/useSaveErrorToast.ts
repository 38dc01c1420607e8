import { useTranslation } from 'react-i18next';
import { useToastStore } from './useStores';

/** Returns the rejection handler for a change to a saved run or route. */
export function useSaveErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showError = useToastStore((state) => state.showError);
  return (error) => showError(t('history.notSaved'), error);
}
