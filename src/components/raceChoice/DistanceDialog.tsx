import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useProfile';
import { getDistanceUnitLabel } from '../../utils/format';
import { parseRaceDistance } from '../../utils/raceDistance';
import Dialog from '../common/Dialog';
import FormButtons from '../common/FormButtons';
import TextField from '../common/TextField';

const MAX_TEXT_LENGTH = 7;

interface DistanceDialogProps {
  /** Preset distances, shown above the field. */
  children: ReactNode;
  onConfirm: (distanceM: number) => void;
  onCancel: () => void;
}

/** Visible while mounted. */
export default function DistanceDialog({
  children,
  onConfirm,
  onCancel,
}: DistanceDialogProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { distanceM, error } = parseRaceDistance(text, units);

  function submitDistance(): void {
    setIsSubmitted(true);
    if (distanceM !== null) onConfirm(distanceM);
  }

  return (
    <Dialog visible title={t('raceChoice.distance.title')} onDismiss={onCancel}>
      {children}
      <TextField
        label={t('raceChoice.distance.field', { unit: getDistanceUnitLabel(units) })}
        value={text}
        error={isSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitDistance}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
      />
      <FormButtons
        submitLabel={t('raceChoice.distance.confirm')}
        onSubmit={submitDistance}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
