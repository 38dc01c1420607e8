import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GhostRunSelector } from '../../engine/anyPath/GhostRunSelector';
import { forEachInSlices } from '../../engine/forEachInSlices';
import { getOutlineShape } from '../../engine/geo/PathShape';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useRuntime } from '../../hooks/useRuntime';
import { useLibraryStore } from '../../hooks/useStores';
import type { Coordinate } from '../../types/geo';
import type { RunSummary } from '../../types/run';
import { formatCompactDate, getRunDate } from '../../utils/formatDate';
import GhostSprite from '../sprites/GhostSprite';
import HareSprite from '../sprites/HareSprite';
import HintCard from './HintCard';

interface AnyPathHintProps {
  position: Coordinate | null;
}

/** Fills the cache of outline shapes in time slices, and returns true once that is done. */
function useDecodedOutlines(runs: readonly RunSummary[]): boolean {
  const { yieldToEventLoop } = useRuntime();
  const decodeOutlines = useCallback(async () => {
    await forEachInSlices(runs, ({ outline }) => getOutlineShape(outline), yieldToEventLoop);
    return true;
  }, [runs, yieldToEventLoop]);
  return useAsyncResult(decodeOutlines).value ?? false;
}

/** Explains ANY PATH, and says whether an earlier run passes near position. */
export default function AnyPathHint({ position }: AnyPathHintProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const runs = useLibraryStore((state) => state.runs);
  const selector = useMemo(() => new GhostRunSelector(runs), [runs]);
  const nearbyRuns = useDecodedOutlines(runs) && position ? selector.selectRuns(position) : null;
  const lastRun = nearbyRuns?.at(0);

  if (runs.length === 0 || nearbyRuns?.length === 0) {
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
