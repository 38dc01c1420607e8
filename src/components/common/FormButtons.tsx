import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import ButtonRow from './ButtonRow';

interface FormButtonsProps {
  submitLabel: string;
  onSubmit: () => unknown;
  onCancel: () => void;
}

export default function FormButtons({
  submitLabel,
  onSubmit,
  onCancel,
}: FormButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        accessibilityLabel={t('common.cancel')}
        onPress={onCancel}
      />
      <Button label={submitLabel} accessibilityLabel={submitLabel} onPress={onSubmit} />
    </ButtonRow>
  );
}
