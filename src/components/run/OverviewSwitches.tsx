import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useProfile';
import { SPACING } from '../../theme/spacing';
import { RACE_VIEWS } from '../../types/profile';
import OverlaySwitch from './OverlaySwitch';

interface OverviewSwitchesProps {
  /** Only a race has a chase view. */
  isRace: boolean;
}

export default memo(function OverviewSwitches({ isRace }: OverviewSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const [raceView, setRaceView] = useSetting('raceView');
  const [mapFollowsRunner, setMapFollowsRunner] = useSetting('mapFollowsRunner');

  return (
    <View style={styles.row}>
      {isRace && (
        <OverlaySwitch
          accessibilityLabel={t('run.views.label')}
          options={RACE_VIEWS.map((value) => ({ value, label: t(`run.views.${value}`) }))}
          value={raceView}
          onValueChange={setRaceView}
        />
      )}
      {(!isRace || raceView === 'map') && (
        <OverlaySwitch
          accessibilityLabel={t('run.map.extent')}
          options={[
            { value: false, label: t('run.map.all') },
            { value: true, label: t('run.map.follow') },
          ]}
          value={mapFollowsRunner}
          onValueChange={setMapFollowsRunner}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
});
