import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_DISTANCES, type RecordDistance } from '../../engine/records/records';
import { useAnalysis } from '../../hooks/useAnalysis';
import Section from '../common/Section';
import DistanceGrid, { type DistanceCell } from '../records/DistanceGrid';
import { formatRecord } from '../records/formatRecord';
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

  function createCell(distance: RecordDistance): DistanceCell {
    const text = formatRecord(records, distance);
    return {
      ...text,
      accessibilityLabel: t('raceChoice.distance.raceLabel', { distance: text.distance }),
      accessibilityHint: text.accessibilityLabel,
      onPress: () => selectDistance(distance.distanceM),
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
