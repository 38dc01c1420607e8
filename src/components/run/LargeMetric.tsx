import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import FittedText from '../common/FittedText';

/** The length of `12:34` and of `12.34`, so that most runs never change the size. */
const MIN_GLYPH_COUNT = 5;

interface LargeMetricProps {
  label: string;
  value: string;
  variant: 'headline' | 'display';
  align: 'left' | 'right';
}

/** Takes a share of its row in proportion to its glyphs, so that neighbours have one font size. */
export default memo(function LargeMetric({
  label,
  value,
  variant,
  align,
}: LargeMetricProps): ReactElement {
  const glyphCount = Math.max(value.length, MIN_GLYPH_COUNT);
  return (
    <View accessible accessibilityLabel={`${label} ${value}`} style={{ flex: glyphCount }}>
      <FittedText variant="label" color="muted" align={align}>
        {label}
      </FittedText>
      <FittedText variant={variant} align={align} minGlyphCount={glyphCount}>
        {value}
      </FittedText>
    </View>
  );
});
