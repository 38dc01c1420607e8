import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import { useHealthStore } from '../../hooks/useStores';
import { isExportPending } from '../../stores/healthStore';
import type { HealthStatus, RunSummary } from '../../types/run';
import Button from '../common/Button';
import Card from '../common/Card';
import PixelText from '../common/PixelText';
import PermissionHelp from '../settings/PermissionHelp';

interface HealthExportCardProps {
  /** The library's current summary, which changes as the export proceeds. */
  run: RunSummary;
}

function getDisplayedStatus(run: RunSummary, isPending: boolean): HealthStatus | 'refused' {
  if (isPending) return 'exporting';
  if (run.healthFailureReason === 'permission') return 'refused';
  // The stored status remains `exporting` when the export's result could not be written.
  return run.healthStatus === 'exporting' ? 'failed' : run.healthStatus;
}

export default function HealthExportCard({ run }: HealthExportCardProps): ReactElement {
  const { t } = useTranslation();
  const { healthExporter } = useRuntime();
  const permission = useHealthStore((state) => state.permission);
  const isPending = useHealthStore((state) => isExportPending(state, run.id));
  const exportRun = useHealthStore((state) => state.exportRun);
  useRefreshOnReturn(useHealthStore((state) => state.refreshPermission));

  const status = getDisplayedStatus(run, isPending);
  const action = status === 'none' ? 'export' : 'retry';
  const isAvailable = permission !== 'unavailable';
  const explanation = isAvailable
    ? run.healthFailureReason && t(`health.failure.${run.healthFailureReason}`)
    : t('health.unavailableHelp');

  return (
    <Card title={t('health.title')}>
      <PixelText>{t(`health.status.${status}`)}</PixelText>
      {explanation !== null && (
        <PixelText variant="label" color="muted">
          {explanation}
        </PixelText>
      )}
      {status === 'refused' && isAvailable && permission !== 'granted' && (
        <PermissionHelp textKey="health" service={healthExporter} />
      )}
      {isAvailable && status !== 'exported' && status !== 'exporting' && (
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
