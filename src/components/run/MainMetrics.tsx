import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnits } from '../../hooks/useProfile';
import type { TextColor } from '../../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';
import { getDistanceUnitLabel } from '../../utils/format';
import { fitFontSize } from '../common/fitFontSize';
import PixelText from '../common/PixelText';
import { SIDE_MARGIN } from './liveLayout';

/** The length of `12:34 5.67`, so that most runs never change the size. */
const MIN_GLYPH_COUNT = 10;

interface MainMetricsProps {
  time: string;
  distance: string;
  variant: TextVariant;
  color: TextColor;
}

interface MetricValueProps extends Pick<MainMetricsProps, 'variant' | 'color'> {
  label: string;
  value: string;
  fontSize: number;
}

const MetricLabel = memo(function MetricLabel({ label }: { label: string }) {
  return (
    <PixelText aria-hidden variant="caption" color="muted">
      {label}
    </PixelText>
  );
});

const MetricValue = memo(function MetricValue({
  label,
  value,
  fontSize,
  ...textProps
}: MetricValueProps) {
  return (
    <PixelText {...textProps} accessibilityLabel={`${label} ${value}`} style={{ fontSize }}>
      {value}
    </PixelText>
  );
});

/** Time and distance in one row, at the largest size that fits both. */
export default memo(function MainMetrics({
  time,
  distance,
  ...textProps
}: MainMetricsProps): ReactElement {
  const { t } = useTranslation();
  const timeLabel = t('run.live.time');
  const distanceLabel = t('run.live.distance', { unit: getDistanceUnitLabel(useUnits()) });
  const fontSize = fitFontSize(
    Math.max(`${time} ${distance}`.length, MIN_GLYPH_COUNT),
    useWindowDimensions().width - 2 * SIDE_MARGIN,
    TEXT_VARIANTS[textProps.variant].fontSize,
  );

  return (
    <View>
      <View style={styles.row}>
        <MetricLabel label={timeLabel} />
        <MetricLabel label={distanceLabel} />
      </View>
      <View style={styles.row}>
        <MetricValue {...textProps} fontSize={fontSize} label={timeLabel} value={time} />
        <MetricValue {...textProps} fontSize={fontSize} label={distanceLabel} value={distance} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
