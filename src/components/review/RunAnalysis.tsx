import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { decodeOutline } from '../../engine/geo/outline';
import { deriveRunDetail } from '../../engine/history/runDetail';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useUnits } from '../../hooks/useProfile';
import { useRuntime } from '../../hooks/useRuntime';
import { BORDER } from '../../theme/borders';
import type { RunSummary } from '../../types/run';
import { formatDistanceWithUnit } from '../../utils/format';
import { getUnitLengthM } from '../../utils/units';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import RunMap from '../map/RunMap';
import GapCard from './GapCard';
import RunCharts from './RunCharts';
import SplitsCard from './SplitsCard';

interface RunAnalysisProps {
  run: RunSummary;
}

/** The map, gap, splits and charts of a saved run. Its samples are read once per run id. */
export default function RunAnalysis({ run }: RunAnalysisProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { loadRun } = useRuntime().library;
  const loadSamples = useCallback(() => loadRun(run.id), [loadRun, run.id]);
  const { value: loadedRun, hasFailed, reload } = useAsyncResult(loadSamples);
  const outlineTrail = useMemo(() => decodeOutline(run.outline), [run.outline]);
  const detail = useMemo(
    () => loadedRun && deriveRunDetail(loadedRun, getUnitLengthM(units)),
    [loadedRun, units],
  );
  const distance = formatDistanceWithUnit(run.distanceM, units);

  return (
    <>
      <View style={BORDER}>
        <RunMap
          trail={detail?.trail ?? outlineTrail}
          accessibilityLabel={t('history.detail.map', { distance })}
        />
      </View>
      {loadedRun && detail ? (
        <>
          <GapCard run={{ ...run, samples: loadedRun.samples }} />
          <SplitsCard splits={detail.splits} fastestSplitIndex={detail.fastestSplitIndex} />
          <RunCharts series={detail.series} distanceM={loadedRun.distanceM} />
        </>
      ) : (
        <Card>
          {hasFailed ? (
            <EmptyState
              variant="error"
              message={t('history.detail.unreadable')}
              action={{
                label: t('app.retry'),
                accessibilityLabel: t('app.retry'),
                onPress: reload,
              }}
            />
          ) : (
            <EmptyState variant="loading" message={t('history.detail.loading')} />
          )}
        </Card>
      )}
    </>
  );
}
