import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GhostRunSelector } from '../../engine/anyPath/GhostRunSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useLibraryStore } from '../../hooks/useStores';
import type { Coordinate } from '../../types/geo';
import { formatCompactDate, getRunDate } from '../../utils/formatDate';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import HintCard from './HintCard';

interface AnyPathHintProps {
  position: Coordinate | null;
}

/** Explains ANY PATH, and says whether an earlier run passes near position. */
export default function AnyPathHint({ position }: AnyPathHintProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const runs = useLibraryStore((state) => state.runs);
  const selector = useMemo(() => new GhostRunSelector(runs), [runs]);
  const lastRun = position && selector.selectRuns(position).at(0);

  if (runs.length === 0 || (position && !lastRun)) {
    return <HintCard sprite={<HareSprite size="xl" />} hint={t('preRun.anyPath.noGhost')} />;
  }
  const date = lastRun && formatCompactDate(getRunDate(lastRun), clock.now());
  return (
    <HintCard
      sprite={<GhostSprite size="xl" />}
      hint={t('preRun.anyPath.hint')}
      detail={date ? t('preRun.anyPath.lastRun', { date }) : undefined}
    />
  );
}
