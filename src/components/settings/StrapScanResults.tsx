import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import { useHeartRateStore } from '../../hooks/useStores';
import type { BluetoothDevice } from '../../types/profile';
import SettingsRow from '../common/SettingsRow';
import { formatStrapName } from './formatStrapName';

/** Leaving the screen ends the scan. */
export default function StrapScanResults(): ReactNode {
  const { t } = useTranslation();
  const [, setDevice] = useSetting('heartRateDevice');
  const scanStatus = useHeartRateStore((state) => state.scanStatus);
  const foundDevices = useHeartRateStore((state) => state.foundDevices);
  const closeScan = useHeartRateStore((state) => state.closeScan);
  useFocusEffect(useCallback(() => closeScan, [closeScan]));

  function selectDevice(device: BluetoothDevice): Promise<void> {
    closeScan();
    return setDevice(device);
  }

  if (scanStatus !== 'idle' && foundDevices.length === 0) {
    return (
      <SettingsRow
        label={t(`sensors.strap.noResults.${scanStatus}`)}
        subtitle={t('sensors.strap.scanHelp')}
      />
    );
  }
  return foundDevices.map((device) => (
    <SettingsRow
      key={device.id}
      label={formatStrapName(device)}
      subtitle={t('sensors.strap.select')}
      onPress={() => selectDevice(device)}
    />
  ));
}
