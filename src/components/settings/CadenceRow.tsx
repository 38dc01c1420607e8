import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import type { PermissionStatus } from '../../types/permission';
import SettingsRow from '../common/SettingsRow';
import PermissionHelp from './PermissionHelp';

export default function CadenceRow(): ReactElement {
  const { t } = useTranslation();
  const { stepCounter, logError } = useRuntime();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  useRefreshOnReturn(
    useCallback(
      () => stepCounter.getPermission().then(setPermission, logError),
      [stepCounter, logError],
    ),
  );

  return (
    <SettingsRow
      label={t('sensors.cadence.title')}
      subtitle={t(`sensors.cadence.permission.${permission}`)}
    >
      {permission === 'denied' && (
        <PermissionHelp textKey="sensors.cadence" service={stepCounter} />
      )}
    </SettingsRow>
  );
}
