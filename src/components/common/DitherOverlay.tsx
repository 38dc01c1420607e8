import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { COLORS } from '../../theme/colors';

const TILE_SIZE = 4;
const CHECKER_PATH = 'M0 0h2v2h-2zM2 2h2v2h-2z';

/** Dims its parent with a checkerboard, because transparency would add a fifth tone. */
export default function DitherOverlay(): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={CHECKER_PATH} fill={COLORS.inverseBackground} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
