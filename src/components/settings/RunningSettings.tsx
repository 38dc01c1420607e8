import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import { UNITS } from '../../types/profile';
import { getDistanceUnitLabel } from '../../utils/format';
import SegmentedControl from '../common/SegmentedControl';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import SwitchRow from '../common/SwitchRow';
import { TileMapContext } from '../map/TileMapContext';

export default function RunningSettings(): ReactElement {
  const { t } = useTranslation();
  const [units, setUnits] = useSetting('units');
  const [autoPause, setAutoPause] = useSetting('autoPause');
  const [mapTiles, setMapTiles] = useSetting('mapTiles');
  const hasTileMap = useContext(TileMapContext) !== null;
  const isMapKeyMissing = mapTiles && !hasTileMap;

  return (
    <SettingsGroup title={t('settings.running')}>
      <SettingsRow label={t('settings.units')} subtitle={t(`settings.unitNames.${units}`)}>
        <SegmentedControl
          options={UNITS.map((value) => ({
            value,
            label: getDistanceUnitLabel(value),
            accessibilityLabel: t(`settings.unitNames.${value}`),
          }))}
          value={units}
          onValueChange={setUnits}
          accessibilityLabel={t('settings.units')}
        />
      </SettingsRow>
      <SwitchRow
        label={t('settings.autoPause')}
        subtitle={t(autoPause ? 'settings.autoPauseOn' : 'settings.autoPauseOff')}

        value={autoPause}
        onValueChange={setAutoPause}
      />
      {isMapKeyMissing ? (
        <SettingsRow label={t('settings.mapTiles')} subtitle={t('settings.mapTilesUnavailable')} />
      ) : (
        <SwitchRow
          label={t('settings.mapTiles')}
          subtitle={t(mapTiles ? 'settings.mapTilesOn' : 'settings.mapTilesOff')}

          value={mapTiles}
          onValueChange={setMapTiles}
        />
      )}
    </SettingsGroup>
  );
}
