import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { GpsState } from '../../types/liveRun';
import FittedText from '../common/FittedText';
import HeaderBar from '../common/HeaderBar';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';
import PixelIcon from '../sprites/PixelIcon';

const SIDE_WIDTH = 76;

interface RunStatusBarProps {
  title: string;
  gpsState: GpsState;
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
}

export default memo(function RunStatusBar({
  title,
  gpsState,
  isLocked,
  onLockChange,
}: RunStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const lockLabel = t(isLocked ? 'run.live.locked' : 'run.live.lock');

  return (
    <HeaderBar>
      <View style={styles.side}>
        {!isLocked && (
          <PressableBase
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.back}
          >
            <PixelIcon name="back" color={COLORS.inverseText} />
          </PressableBase>
        )}
      </View>
      <View style={styles.center}>
        <PixelText role="heading" color="inverse" align="center" numberOfLines={1}>
          {title}
        </PixelText>
        <FittedText variant="label" color="inverse" align="center">
          {t(`run.gps.${gpsState}`)}
        </FittedText>
      </View>
      <PressableBase
        accessibilityLabel={lockLabel}
        disabled={isLocked}
        onPress={() => onLockChange(true)}
        style={[styles.side, styles.lock]}
      >
        <FittedText variant="label" color="inverse" align="right">
          {lockLabel}
        </FittedText>
      </PressableBase>
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  side: { width: SIDE_WIDTH },
  back: { paddingLeft: SPACING.md },
  center: { flex: 1 },
  lock: { paddingRight: SPACING.md },
});
