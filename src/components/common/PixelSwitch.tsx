import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from './PixelText';
import PressableBase from './PressableBase';

const TRACK_WIDTH = 72;
const THUMB_SIZE = 22;

interface PixelSwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  accessibilityLabel: string;
}

export default function PixelSwitch({
  value,
  onValueChange,
  accessibilityLabel,
}: PixelSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onValueChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
        <PixelText
          variant="label"
          align="center"
          color={value ? 'inverse' : 'default'}
          allowFontScaling={false}
          style={styles.state}
        >
          {t(value ? 'common.on' : 'common.off')}
        </PixelText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  track: {
    ...BORDER,
    width: TRACK_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xxs,
  },
  trackOn: { flexDirection: 'row-reverse', backgroundColor: COLORS.inverseBackground },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: COLORS.secondaryFill },
  thumbOn: { backgroundColor: COLORS.tertiaryFill },
  state: { flex: 1 },
});
