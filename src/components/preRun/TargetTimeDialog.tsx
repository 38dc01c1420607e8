import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { formatPaceWithUnit } from '../../utils/format';
import { createTimeFields, parseTargetTime, TIME_FIELD_NAMES } from '../../utils/targetTime';
import Banner from '../common/Banner';
import ButtonRow from '../common/ButtonRow';
import Dialog from '../common/Dialog';
import FormButtons from '../common/FormButtons';
import PixelText from '../common/PixelText';
import TextField from '../common/TextField';

const MAX_DIGIT_COUNT = 2;

interface TargetTimeDialogProps {
  lengthM: number;
  initialTargetMs: number;
  onConfirm: (targetMs: number) => void;
  onCancel: () => void;
}

export default function TargetTimeDialog({
  lengthM,
  initialTargetMs,
  onConfirm,
  onCancel,
}: TargetTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [fields, setFields] = useState(() => createTimeFields(initialTargetMs));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { targetMs, error } = parseTargetTime(fields, lengthM);
  const pace = formatPaceWithUnit(computePaceSPerKm(targetMs ?? 0, lengthM), units);

  function submitTarget(): void {
    setIsSubmitted(true);
    if (targetMs !== null) onConfirm(targetMs);
  }

  return (
    <Dialog visible title={t('preRun.target.title')} onDismiss={onCancel}>
      <ButtonRow>
        {TIME_FIELD_NAMES.map((name) => (
          <TextField
            key={name}
            label={t(`preRun.target.fields.${name}`)}
            value={fields[name]}
            onChangeText={(text) => setFields({ ...fields, [name]: text })}
            inputMode="numeric"
            maxLength={MAX_DIGIT_COUNT}
            selectTextOnFocus
          />
        ))}
      </ButtonRow>
      {isSubmitted && error !== null ? (
        <Banner variant="accent" icon="warning" message={error} />
      ) : (
        <PixelText align="center">{t('preRun.target.pace', { pace })}</PixelText>
      )}
      <FormButtons
        submitLabel={t('preRun.target.confirm')}
        onSubmit={submitTarget}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
