import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDistanceGhost } from '../../engine/distanceRace/selectDistanceGhost';
import { findRecord } from '../../engine/records/records';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useUnits } from '../../hooks/useProfile';
import { formatRaceDistance } from '../../utils/formatRaceTitle';
import GhostSprite from '../sprites/GhostSprite';
import GhostPicker from './GhostPicker';
import HintCard from './HintCard';
import PreRunLayout from './PreRunLayout';

interface DistanceRaceSetupProps {
  distanceM: number;
}

export default function DistanceRaceSetup({ distanceM }: DistanceRaceSetupProps): ReactElement {
  const { t } = useTranslation();
  const distance = formatRaceDistance(distanceM, useUnits());
  const records = useAnalysis((state) => state.records);
  const [targetMs, setTargetMs] = useState<number | null>(null);
  const ghost = selectDistanceGhost(records, distanceM, targetMs);
  const recordOption = { choice: { kind: 'best' }, label: t('preRun.ghosts.record') } as const;

  return (
    <PreRunLayout
      title={t('raceChoice.distance.raceTitle', { distance })}
      request={{ mode: 'ghost', race: { kind: 'distance', distanceM, ghost } }}
    >
      {() => (
        <>
          <GhostPicker
            lengthM={distanceM}
            ghostMs={ghost.raceMs}
            options={findRecord(records, distanceM) ? [recordOption] : []}
            selectedKind={ghost.kind === 'target' ? 'target' : 'best'}
            onChoiceChange={(choice) =>
              setTargetMs(choice.kind === 'target' ? choice.targetMs : null)
            }
          />
          <HintCard sprite={<GhostSprite size="md" />} hint={t('preRun.distanceHint')} />
        </>
      )}
    </PreRunLayout>
  );
}
