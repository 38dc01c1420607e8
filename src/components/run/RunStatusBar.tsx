import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/spacing';
import type { GpsState } from '../../types/liveRun';
import BackButton from '../common/BackButton';
import FittedText from '../common/FittedText';
import HeaderBar from '../common/HeaderBar';
import PixelText from '../common/PixelText';
import PressableBase from '../common/PressableBase';

const SIDE_WIDTH = 76;

interface RunStatusBarProps {
  title: string;
  gpsState: GpsState | 'stale';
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
        {!isLocked && <BackButton onPress={() => navigation.goBack()} />}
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
  center: { flex: 1 },
  lock: { paddingRight: SPACING.md },
});
