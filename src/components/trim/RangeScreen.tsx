import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTrimPreview } from '../../engine/history/trimPreview';
import { createTrim, getWholeRange } from '../../engine/history/trimRange';
import { useLoadedRun } from '../../hooks/useLoadedRun';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RunSummary } from '../../types/run';
import type { TimeRange } from '../../types/sampleSelection';
import FormButtons from '../common/FormButtons';
import PixelText from '../common/PixelText';
import Screen from '../common/Screen';
import SampleLoadState from '../review/SampleLoadState';
import RangeControl from './RangeControl';

interface RangeScreenProps {
  title: string;
  hint: string;
  submitLabel: string;
  summary: RunSummary;
  /** The part of the recording to choose from. Null offers all of it. */
  bounds: TimeRange | null;
  /** Receives null when the runner has left out neither end. */
  onSubmit: (range: TimeRange | null) => unknown;
}

/** Loads a saved run and lets the runner choose a part of it, starting from its trim. */
export default function RangeScreen({
  title,
  hint,
  submitLabel,
  summary,
  bounds,
  onSubmit,
}: RangeScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { value: run, hasFailed, reload } = useLoadedRun(summary);
  const preview = useMemo(() => run && createTrimPreview({ ...run, trim: bounds }), [run, bounds]);
  const [chosenRange, setChosenRange] = useState(summary.trim);
  const goBack = (): void => navigation.goBack();

  if (!preview) {
    return (
      <Screen title={title} onBack={goBack}>
        <SampleLoadState
          loadingMessage={t('trim.loading')}
          hasFailed={hasFailed}
          onRetry={reload}
        />
      </Screen>
    );
  }

  const range = chosenRange ?? getWholeRange(preview.samples);
  const footer = (
    <FormButtons
      submitLabel={submitLabel}
      onSubmit={() => onSubmit(createTrim(preview.samples, range))}
      onCancel={goBack}
    />
  );
  return (
    <Screen title={title} onBack={goBack} footer={footer}>
      <RangeControl preview={preview} range={range} onChange={setChosenRange} />
      <PixelText variant="label" color="muted" align="center">
        {hint}
      </PixelText>
    </Screen>
  );
}
