import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';

interface MapLayerSwitchProps {
  isTileMapVisible: boolean;
  onPress: () => void;
}

/** Sits at the bottom right, because Google's logo at the bottom left must stay visible. */
export default function MapLayerSwitch({
  isTileMapVisible,
  onPress,
}: MapLayerSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase
      accessibilityLabel={t(isTileMapVisible ? 'common.map.showTrail' : 'common.map.showMap')}
      onPress={onPress}
      style={styles.target}
    >
      <PixelText variant="label" align="center" style={styles.label}>
        {t(isTileMapVisible ? 'common.map.trail' : 'common.map.map')}
      </PixelText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: SPACING.sm, bottom: 0 },
  label: {
    ...BORDER,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.background,
  },
});
