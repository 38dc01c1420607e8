import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import { useHealthStore } from '../../hooks/useStores';
import type { PermissionStatus } from '../../types/permission';
import type { HealthStatus, RunSummary } from '../../types/run';
import Button from '../common/Button';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import PermissionHelp from '../settings/PermissionHelp';

interface HealthExportCardProps {
  /** The library's current summary, which changes as the export proceeds. */
  run: RunSummary;
}

type DisplayedStatus = HealthStatus | 'refused' | 'unavailable';

function getSettledStatus(run: RunSummary, permission: PermissionStatus): DisplayedStatus {
  if (run.healthStatus === 'exported') return 'exported';
  if (permission === 'unavailable') return 'unavailable';
  if (run.healthFailureReason === 'permission') return 'refused';
  // The stored status remains `exporting` when the export's result could not be written.
  return run.healthStatus === 'exporting' ? 'failed' : run.healthStatus;
}

export default function HealthExportCard({ run }: HealthExportCardProps): ReactElement {
  const { t } = useTranslation();
  const { healthExporter } = useRuntime();
  const permission = useHealthStore((state) => state.permission);
  const isPending = useHealthStore((state) => state.pendingRunIds.includes(run.id));
  const exportRun = useHealthStore((state) => state.exportRun);
  useRefreshOnReturn(useHealthStore((state) => state.refreshPermission));

  const status = isPending ? 'exporting' : getSettledStatus(run, permission);
  const hasFailed = status === 'failed' || status === 'refused';
  const action = hasFailed ? 'retry' : 'export';

  return (
    <Card title={t('health.title')}>
      <PixelText>{t(`health.status.${status}`)}</PixelText>
      {hasFailed && run.healthFailureReason !== null && (
        <PixelText variant="label" color="muted">
          {t(`health.failure.${run.healthFailureReason}`)}
        </PixelText>
      )}
      {status === 'unavailable' && (
        <PermissionHelp textKey="health.setup" service={healthExporter} />
      )}
      {status === 'refused' && permission !== 'granted' && (
        <PermissionHelp textKey="health" service={healthExporter} />
      )}
      {(hasFailed || status === 'none') && (
        <Button
          variant="secondary"
          label={t(`health.${action}`)}
          accessibilityLabel={t(`health.${action}Label`)}
          onPress={() => exportRun(run.id)}
        />
      )}
    </Card>
  );
}
