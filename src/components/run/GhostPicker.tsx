import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listAttempts, selectGhost } from '../../engine/history/attempts';
import { computePaceSPerKm } from '../../engine/stats/pace';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import type { GhostChoice } from '../../types/race';
import type { Route } from '../../types/route';
import { formatDuration, formatPaceWithUnit } from '../../utils/format';
import Button from '../common/Button';
import Card from '../common/Card';
import FittedText from '../common/FittedText';
import SegmentedControl from '../common/SegmentedControl';
import TargetTimeDialog from './TargetTimeDialog';

/** 6:00 per kilometre, which is the initial target on a route with no complete attempt. */
const DEFAULT_PACE_MS_PER_M = 360;

const GHOST_KINDS = ['best', 'last', 'target'] as const;

interface GhostPickerProps {
  route: Route;
  choice: GhostChoice;
  onChoiceChange: (choice: GhostChoice) => void;
}

export default memo(function GhostPicker({
  route,
  choice,
  onChoiceChange,
}: GhostPickerProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const runs = useLibraryStore((state) => state.runs);
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const ghost = selectGhost(listAttempts(runs, route.id), choice);
  const pace = ghost && formatPaceWithUnit(computePaceSPerKm(ghost.raceMs, route.lengthM), units);

  function selectKind(kind: (typeof GHOST_KINDS)[number]): void {
    if (kind === 'target') setIsEditingTarget(true);
    else onChoiceChange({ kind });
  }

  function confirmTarget(targetMs: number): void {
    setIsEditingTarget(false);
    onChoiceChange({ kind: 'target', targetMs });
  }

  return (
    <Card title={t('preRun.timeToBeat')} detail={pace ?? undefined}>
      <FittedText variant="headline" align="center">
        {ghost ? formatDuration(ghost.raceMs) : t('routes.noGhost')}
      </FittedText>
      <SegmentedControl
        options={GHOST_KINDS.map((kind) => ({ value: kind, label: t(`run.ghosts.${kind}`) }))}
        value={choice.kind === 'attempt' ? 'best' : choice.kind}
        onValueChange={selectKind}
        accessibilityLabel={t('preRun.ghostChoice')}
      />
      {choice.kind === 'target' && (
        <Button
          variant="secondary"
          label={t('preRun.target.change')}
          accessibilityLabel={t('preRun.target.change')}
          onPress={() => setIsEditingTarget(true)}
        />
      )}
      {isEditingTarget && (
        <TargetTimeDialog
          lengthM={route.lengthM}
          initialTargetMs={ghost?.raceMs ?? route.lengthM * DEFAULT_PACE_MS_PER_M}
          onConfirm={confirmTarget}
          onCancel={() => setIsEditingTarget(false)}
        />
      )}
    </Card>
  );
});
