import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import { useHealthStore, useProfileStore } from '../../hooks/useStores';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import SwitchRow from '../common/SwitchRow';
import PermissionHelp from './PermissionHelp';

export default function HealthSettings(): ReactElement {
  const { t } = useTranslation();
  const { healthExporter } = useRuntime();
  const isEnabled = useProfileStore((state) => state.profile.healthExport);
  const permission = useHealthStore((state) => state.permission);
  const setAutoExport = useHealthStore((state) => state.setAutoExport);
  useRefreshOnReturn(useHealthStore((state) => state.refreshPermission));

  return (
    <SettingsGroup title={t('health.title')}>
      {permission === 'unavailable' ? (
        <SettingsRow label={t('health.status.unavailable')}>
          <PermissionHelp textKey="health.setup" service={healthExporter} />
        </SettingsRow>
      ) : (
        <SwitchRow
          label={t('health.autoExport')}
          subtitle={t(`health.permission.${permission}`)}
          value={isEnabled}
          onValueChange={setAutoExport}
          accessibilityLabel={t('health.autoExportLabel')}
        >
          {permission === 'denied' && <PermissionHelp textKey="health" service={healthExporter} />}
        </SwitchRow>
      )}
    </SettingsGroup>
  );
}
