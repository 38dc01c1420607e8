import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useProfile';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import { useHeartRateStore } from '../../hooks/useStores';
import Button from '../common/Button';
import PixelText from '../common/PixelText';
import SettingsRow from '../common/SettingsRow';
import { formatStrapName } from './formatStrapName';
import PermissionHelp from './PermissionHelp';

export default function StrapRow(): ReactElement {
  const { t } = useTranslation();
  const { heartRateMonitor } = useRuntime();
  const [device, setDevice] = useSetting('heartRateDevice');
  const access = useHeartRateStore((state) => state.access);
  const isScanning = useHeartRateStore((state) => state.scanStatus === 'scanning');
  const startScan = useHeartRateStore((state) => state.startScan);
  useRefreshOnReturn(useHeartRateStore((state) => state.refreshAccess));

  return (
    <SettingsRow
      label={t('sensors.strap.title')}
      subtitle={
        device
          ? t('sensors.strap.remembered', { name: formatStrapName(device) })
          : t('sensors.strap.none')
      }
    >
      {access === 'denied' && <PermissionHelp textKey="sensors.strap" service={heartRateMonitor} />}
      {(access === 'off' || access === 'unavailable') && (
        <PixelText variant="label">{t(`sensors.strap.access.${access}`)}</PixelText>
      )}
      {device ? (
        <Button
          variant="secondary"
          label={t('sensors.strap.forget')}
          accessibilityLabel={t('sensors.strap.forgetLabel')}
          onPress={() => setDevice(null)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t(isScanning ? 'sensors.strap.scanning' : 'sensors.strap.scan')}
          accessibilityLabel={t('sensors.strap.scanLabel')}
          disabled={isScanning}
          onPress={startScan}
        />
      )}
    </SettingsRow>
  );
}
