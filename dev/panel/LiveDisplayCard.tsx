import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import FittedText from '../../src/components/common/FittedText';
import PixelText from '../../src/components/common/PixelText';
import type { EncodedBitmap, LiveDisplayContent } from '../../src/services/liveDisplay/LiveDisplay';
import { BORDER } from '../../src/theme/borders';
import { COLORS } from '../../src/theme/colors';
import { SPACING } from '../../src/theme/spacing';
import { createCellPath } from '../../src/utils/pixelPath';
import { decodeBitmap } from '../fakes/decodeBitmap';

const PICTURE_HEIGHT = 64;
const TRAIL_HEIGHT = 96;

interface BitmapImageProps {
  bitmap: EncodedBitmap;
  width: number | '100%';
  height: number;
}

interface LiveDisplayCardProps {
  content: LiveDisplayContent;
}

function BitmapImage({ bitmap, ...size }: BitmapImageProps): ReactElement {
  return (
    <Svg {...size} viewBox={`0 0 ${bitmap.columnCount} ${bitmap.rowCount}`}>
      <Path d={createCellPath(decodeBitmap(bitmap), 1)} fill={COLORS.primaryFill} />
    </Svg>
  );
}

/** Approximates the lock-screen layout of targets/widget. */
export default function LiveDisplayCard({ content }: LiveDisplayCardProps): ReactElement {
  const { status, strip, trail } = content;
  const headerColor = status === null ? 'default' : 'inverse';
  const align = strip ? 'center' : 'left';
  const squareSize = trail ? TRAIL_HEIGHT : PICTURE_HEIGHT;
  return (
    <View style={styles.card}>
      <View style={[styles.row, status === null ? styles.titleBar : styles.statusBar]}>
        <PixelText color={headerColor} numberOfLines={1} style={styles.flexible}>
          {status ?? content.title}
        </PixelText>
        <PixelText color={headerColor}>{content.timeText}</PixelText>
      </View>
      <View style={styles.row}>
        {!strip && (
          <BitmapImage bitmap={trail ?? content.icon} width={squareSize} height={squareSize} />
        )}
        <View style={styles.flexible}>
          <FittedText align={align}>{content.headline}</FittedText>
          <FittedText align={align} variant="body" color="muted">
            {content.detail}
          </FittedText>
          {strip && <BitmapImage bitmap={strip} width="100%" height={PICTURE_HEIGHT} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...BORDER, backgroundColor: COLORS.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titleBar: { backgroundColor: COLORS.accentBackground },
  statusBar: { backgroundColor: COLORS.inverseBackground },
  flexible: { flex: 1 },
});
