import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TARGET_PACE_MS_PER_M } from '../../engine/distanceRace/selectDistanceGhost';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import type { GhostChoice } from '../../types/race';
import { formatDuration, formatPaceWithUnit } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import SegmentedControl from '../common/SegmentedControl';
import TargetTimeDialog from './TargetTimeDialog';

const MAX_COLUMN_COUNT = 3;

export interface GhostOption {
  choice: GhostChoice;
  label: string;
}

interface GhostPickerProps {
  lengthM: number;
  /** The time of the selected ghost, or null when no run can supply it. */
  ghostMs: number | null;
  /** The earlier runs that can be raced. A target time is always offered too. */
  options: readonly GhostOption[];
  selectedKind: GhostChoice['kind'];
  onChoiceChange: (choice: GhostChoice) => void;
}

export default function GhostPicker({
  lengthM,
  ghostMs,
  options,
  selectedKind,
  onChoiceChange,
}: GhostPickerProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const pace =
    ghostMs === null ? undefined : formatPaceWithUnit(computePaceSPerKm(ghostMs, lengthM), units);
  const segments = [
    ...options.map(({ choice, label }) => ({ value: choice.kind, label })),
    { value: 'target', label: t('preRun.ghosts.target') } as const,
  ];

  function selectKind(kind: GhostChoice['kind']): void {
    const option = options.find(({ choice }) => choice.kind === kind);
    if (option) onChoiceChange(option.choice);
    else setIsEditingTarget(true);
  }

  function confirmTarget(targetMs: number): void {
    setIsEditingTarget(false);
    onChoiceChange({ kind: 'target', targetMs });
  }

  return (
    <Card title={t('preRun.timeToBeat')} detail={pace}>
      <FittedText variant="headline" align="center">
        {ghostMs === null ? t('routes.noGhost') : formatDuration(ghostMs)}
      </FittedText>
      {options.length > 0 && (
        <SegmentedControl
          options={segments}
          value={selectedKind}
          onValueChange={selectKind}
          columnCount={segments.length > MAX_COLUMN_COUNT ? 2 : segments.length}
          accessibilityLabel={t('preRun.ghostChoice')}
        />
      )}
      {selectedKind === 'target' && (
        <Button
          variant="secondary"
          label={t('preRun.target.change')}
          accessibilityLabel={t('preRun.target.change')}
          onPress={() => setIsEditingTarget(true)}
        />
      )}
      {isEditingTarget && (
        <TargetTimeDialog
          lengthM={lengthM}
          initialTargetMs={ghostMs ?? lengthM * DEFAULT_TARGET_PACE_MS_PER_M}
          onConfirm={confirmTarget}
          onCancel={() => setIsEditingTarget(false)}
        />
      )}
    </Card>
  );
}
