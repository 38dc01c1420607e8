import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { RaceStatusText } from '../../utils/formatRace';
import FittedText from '../common/FittedText';

/** The length of `-0:12 BEHIND`, so that the text keeps its size when the lead changes. */
const MIN_GLYPH_COUNT = 12;

export default memo(function GapBar({ headline, detail }: RaceStatusText): ReactElement {
  return (
    <View accessible style={styles.bar}>
      <FittedText variant="headline" color="inverse" align="center" minGlyphCount={MIN_GLYPH_COUNT}>
        {headline}
      </FittedText>
      <FittedText variant="label" color="inverse" align="center">
        {detail}
      </FittedText>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.inverseBackground,
  },
});
