import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BORDER } from '../../theme/borders';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';

interface MapLayerSwitchProps {
  isTileMapVisible: boolean;
  /** Leaves room below it for the banners of Live run. */
  isRaised: boolean;
  onTileMapVisibleChange: (isTileMapVisible: boolean) => void;
}

/** Sits at the bottom right, because Google's logo at the bottom left must stay visible. */
export default memo(function MapLayerSwitch({
  isTileMapVisible,
  isRaised,
  onTileMapVisibleChange,
}: MapLayerSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableBase
      accessibilityLabel={t(isTileMapVisible ? 'run.map.showTrail' : 'run.map.showStreets')}
      onPress={() => onTileMapVisibleChange(!isTileMapVisible)}
      style={[styles.target, isRaised && styles.raised]}
    >
      <PixelText variant="caption" align="center" style={styles.label}>
        {t(isTileMapVisible ? 'run.map.trail' : 'run.map.streets')}
      </PixelText>
    </PressableBase>
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute', right: SPACING.sm, bottom: 0 },
  raised: { bottom: SPACING.xl },
  label: {
    ...BORDER,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.background,
  },
});
