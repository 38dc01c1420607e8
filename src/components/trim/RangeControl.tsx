import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { previewKeptPart, type TrimPreview } from '../../engine/history/trimPreview';
import {
  getWholeRange,
  moveRangeEnd,
  RANGE_ENDS,
  stepRangeEnd,
} from '../../engine/history/trimRange';
import { useUnits } from '../../hooks/useProfile';
import { SPACING } from '../../theme/spacing';
import type { TimeRange } from '../../types/sampleSelection';
import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  getDistanceUnitLabel,
} from '../../utils/format';
import Card from '../common/Card';
import StatGrid from '../common/StatGrid';
import RunMap from '../map/RunMap';
import EndStepper from './EndStepper';
import SpeedChart from './SpeedChart';

const MIN_MAP_HEIGHT = 120;

interface RangeControlProps {
  preview: TrimPreview;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
}

/** Chooses the first and the last moment of a run. It fills a Screen's content from the top. */
export default function RangeControl({
  preview,
  range,
  onChange,
}: RangeControlProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { samples } = preview;
  const keptPart = useMemo(() => previewKeptPart(preview, range), [preview, range]);
  const wholeRange = getWholeRange(samples);
  const times = {
    start: formatDuration(range.startMs - wholeRange.startMs),
    end: formatDuration(range.endMs - wholeRange.startMs),
  };
  const unit = getDistanceUnitLabel(units);

  return (
    <>
      <RunMap
        trail={keptPart.trail}
        leftOutTrail={preview.trail}
        accessibilityLabel={t('trim.map', {
          distance: formatDistanceWithUnit(keptPart.distanceM, units),
        })}
        style={styles.map}
      />
      <Card title={t('trim.speed')} style={styles.chart}>
        <SpeedChart
          bars={preview.speedBars}
          wholeRange={wholeRange}
          range={range}
          onMoveEnd={(end, timeMs) => onChange(moveRangeEnd(samples, range, end, timeMs))}
          accessibilityLabel={t('trim.speedSummary', times)}
        />
      </Card>
      <View style={styles.steppers}>
        {RANGE_ENDS.map((end) => (
          <EndStepper
            key={end}
            end={end}
            time={times[end]}
            onStep={(sampleCount) => onChange(stepRangeEnd(samples, range, end, sampleCount))}
          />
        ))}
      </View>
      <StatGrid
        stats={[
          { label: t('trim.kept'), value: formatDistance(keptPart.distanceM, units), unit },
          { label: t('trim.leftOut'), value: formatDistance(keptPart.leftOutM, units), unit },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 4, minHeight: MIN_MAP_HEIGHT, margin: -SPACING.lg, marginBottom: 0 },
  chart: { flexGrow: 1, gap: 0, paddingVertical: SPACING.sm },
  steppers: { gap: SPACING.xs },
});
