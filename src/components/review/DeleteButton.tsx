import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToastStore } from '../../hooks/useStores';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';

interface DeleteButtonProps {
  title: string;
  message: string;
  confirmLabel: string;
  onDelete: () => Promise<void>;
}

/** Asks for confirmation, deletes the screen's record and leaves the screen. */
export default function DeleteButton({
  onDelete,
  ...dialogProps
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showError = useToastStore((state) => state.showError);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRecord(): Promise<void> {
    try {
      await onDelete();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      // The dialog would cover the toast.
      setIsConfirming(false);
      showError(t('history.notDeleted'), error);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('history.delete')}
        accessibilityLabel={t('history.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialogProps}
        visible={isConfirming}
        onConfirm={deleteRecord}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
