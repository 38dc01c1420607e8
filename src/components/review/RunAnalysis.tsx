import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { decodeOutline } from '../../engine/geo/outline';
import { deriveRunDetail } from '../../engine/history/runDetail';
import type { AsyncResult } from '../../hooks/useAsyncResult';
import { useUnits } from '../../hooks/useProfile';
import { BORDER } from '../../theme/borders';
import type { Run, RunSummary } from '../../types/run';
import { formatDistanceWithUnit } from '../../utils/format';
import { getUnitLengthM } from '../../utils/units';
import Card from '../common/Card';
import RunMap from '../map/RunMap';
import GapCard from './GapCard';
import RunCharts from './RunCharts';
import SampleLoadState from './SampleLoadState';
import SplitsCard from './SplitsCard';

interface RunAnalysisProps {
  summary: RunSummary;
  loadedRun: AsyncResult<Run>;
}

/** The map, gap, splits and charts of a saved run. */
export default function RunAnalysis({ summary, loadedRun }: RunAnalysisProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { value: run, hasFailed, reload } = loadedRun;
  const outlineTrail = useMemo(() => decodeOutline(summary.outline), [summary.outline]);
  const detail = useMemo(() => run && deriveRunDetail(run, getUnitLengthM(units)), [run, units]);
  const distance = formatDistanceWithUnit(summary.distanceM, units);

  return (
    <>
      {!summary.isIndoor && (
        <View style={BORDER}>
          <RunMap
            trail={detail?.trail ?? outlineTrail}
            accessibilityLabel={t('history.detail.map', { distance })}
          />
        </View>
      )}
      {run && detail ? (
        <>
          <GapCard run={run} />
          <SplitsCard splits={detail.splits} fastestSplitIndex={detail.fastestSplitIndex} />
          <RunCharts series={detail.series} distanceM={run.distanceM} />
        </>
      ) : (
        <Card>
          <SampleLoadState
            loadingMessage={t('history.detail.loading')}
            hasFailed={hasFailed}
            onRetry={reload}
          />
        </Card>
      )}
    </>
  );
}
