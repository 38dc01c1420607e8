import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import type { LiveRun } from '../../types/liveRun';
import StatusBadge from './StatusBadge';

interface RunBannersProps {
  run: LiveRun;
}

function selectWarning({
  metrics,
  guidance,
}: LiveRun): 'gpsLost' | 'wrongWay' | 'offCourse' | null {
  if (metrics.gpsState === 'lost') return 'gpsLost';
  if (guidance?.isWrongWay) return 'wrongWay';
  return guidance?.returnVector ? 'offCourse' : null;
}

/** One row over the road or the map's margin, so that nothing shifts and the hare stays visible. */
export default function RunBanners({ run }: RunBannersProps): ReactElement | null {
  const { t } = useTranslation();
  const { status } = run.metrics;
  const pause = status === 'paused' || status === 'autoPaused' ? status : null;
  const banners = [pause, selectWarning(run)].filter((banner) => banner !== null);
  if (banners.length === 0) return null;

  return (
    <View style={styles.row}>
      {banners.map((banner) => (
        <StatusBadge
          key={banner}
          variant={banners.length === 1 ? 'title' : 'body'}
          message={t(`run.live.${banner}`)}
          allowFontScaling={false}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xxs,
  },
});
