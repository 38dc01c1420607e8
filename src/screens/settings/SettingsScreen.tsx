import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import CueSettings from '../../components/settings/CueSettings';
import DataSettings from '../../components/settings/DataSettings';
import HealthSettings from '../../components/settings/HealthSettings';
import LiveDisplaySettings from '../../components/settings/LiveDisplaySettings';
import PrivacySettings from '../../components/settings/PrivacySettings';
import RunningSettings from '../../components/settings/RunningSettings';
import SensorSettings from '../../components/settings/SensorSettings';
import WatchSettings from '../../components/settings/WatchSettings';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.tabs.settings')}>
      <RunningSettings />
      <CueSettings />
      <LiveDisplaySettings />
      <SensorSettings />
      <HealthSettings />
      <WatchSettings />
      <DataSettings />
      <PrivacySettings />
    </Screen>
  );
}
