import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Dialog, { type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<DialogProps, 'visible' | 'title' | 'message'> {
  confirmLabel: string;
  /** Return the action's promise, so that a double tap acts once. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

export default function ConfirmDialog({
  confirmLabel,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} onDismiss={onCancel}>
      <Button label={confirmLabel} accessibilityLabel={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        accessibilityLabel={t('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
