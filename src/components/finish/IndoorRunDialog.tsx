import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeIndoorDistanceLimits } from '../../engine/history/finishedRun';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { useFinishStore } from '../../hooks/useStores';
import {
  formatDuration,
  formatPace,
  getDistanceUnitLabel,
  getPaceUnitLabel,
} from '../../utils/format';
import { parseTypedDistance } from '../../utils/typedDistance';
import Dialog from '../common/Dialog';
import FormButtons from '../common/FormButtons';
import StatGrid from '../common/StatGrid';
import TextField from '../common/TextField';

interface IndoorRunDialogProps {
  elapsedMs: number;
  onClose: () => void;
}

/** Asks for the distance of the finished run, and saves it as an indoor run. Visible while mounted. */
export default function IndoorRunDialog({
  elapsedMs,
  onClose,
}: IndoorRunDialogProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const saveIndoorRun = useFinishStore((state) => state.saveIndoorRun);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { distanceM, error } = parseTypedDistance(
    text,
    units,
    computeIndoorDistanceLimits(elapsedMs),
  );
  const pace = formatPace(computePaceSPerKm(elapsedMs, distanceM ?? 0), units);

  async function submitDistance(): Promise<void> {
    setIsSubmitted(true);
    if (distanceM === null) return;
    // The dialog would cover the banner of a failed save.
    onClose();
    await saveIndoorRun(distanceM);
  }

  return (
    <Dialog visible title={t('history.indoorRun')} onDismiss={text === '' ? onClose : undefined}>
      <TextField
        autoFocus
        inputMode="decimal"
        label={t('finish.indoor.distance', { unit: getDistanceUnitLabel(units) })}
        value={text}
        error={isSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={() => void submitDistance()}
      />
      <StatGrid
        stats={[
          { label: t('history.stats.time'), value: formatDuration(elapsedMs) },
          { label: t('history.stats.averagePace'), value: pace, unit: getPaceUnitLabel(units) },
        ]}
      />
      <FormButtons
        submitLabel={t('finish.indoor.confirm')}
        onSubmit={submitDistance}
        onCancel={onClose}
      />
    </Dialog>
  );
}
