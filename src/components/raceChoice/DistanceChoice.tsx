import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord, RECORD_DISTANCES } from '../../engine/records/records';
import { useAnalysis } from '../../hooks/useAnalysis';
import { formatDuration } from '../../utils/format';
import Section from '../common/Section';
import DistanceGrid, { type DistanceCell } from '../records/DistanceGrid';
import DistanceDialog from './DistanceDialog';

/** The other record distances are behind MORE. */
const COMMON_DISTANCE_IDS: readonly string[] = ['1k', '5k', '10k'];

interface DistanceChoiceProps {
  onSelect: (distanceM: number) => void;
}

export default function DistanceChoice({ onSelect }: DistanceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const records = useAnalysis((state) => state.records);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectDistance(distanceM: number): void {
    setIsDialogOpen(false);
    onSelect(distanceM);
  }

  function createCell({ id, distanceM }: (typeof RECORD_DISTANCES)[number]): DistanceCell {
    const record = findRecord(records, distanceM);
    const text = {
      distance: t(`records.distances.${id}`),
      time: formatDuration(record?.durationMs ?? null),
    };
    return {
      ...text,
      accessibilityLabel: t('raceChoice.distance.raceLabel', text),
      accessibilityHint: t(record ? 'records.recordLabel' : 'records.noRecordLabel', text),
      onPress: () => selectDistance(distanceM),
    };
  }

  const commonCells = RECORD_DISTANCES.filter(({ id }) => COMMON_DISTANCE_IDS.includes(id)).map(
    createCell,
  );
  const otherCells = RECORD_DISTANCES.filter(({ id }) => !COMMON_DISTANCE_IDS.includes(id)).map(
    createCell,
  );
  const moreCell: DistanceCell = {
    distance: t('raceChoice.distance.more'),
    time: t('raceChoice.distance.moreValue'),
    accessibilityLabel: t('raceChoice.distance.moreLabel'),
    onPress: () => setIsDialogOpen(true),
  };

  return (
    <Section title={t('raceChoice.distance.title')}>
      <DistanceGrid
        cells={[...commonCells, moreCell]}
        columnCount={commonCells.length + 1}
        emphasis="distance"
      />
      {isDialogOpen && (
        <DistanceDialog onConfirm={selectDistance} onCancel={() => setIsDialogOpen(false)}>
          <DistanceGrid cells={otherCells} columnCount={otherCells.length} emphasis="distance" />
        </DistanceDialog>
      )}
    </Section>
  );
}
