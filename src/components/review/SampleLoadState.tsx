import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';

interface SampleLoadStateProps {
  loadingMessage: string;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in for what needs a run's samples, while they load or after they failed to. */
export default function SampleLoadState({
  loadingMessage,
  hasFailed,
  onRetry,
}: SampleLoadStateProps): ReactElement {
  const { t } = useTranslation();
  if (!hasFailed) return <EmptyState variant="loading" message={loadingMessage} />;
  return (
    <EmptyState
      variant="error"
      message={t('history.detail.unreadable')}
      action={{ label: t('app.retry'), accessibilityLabel: t('app.retry'), onPress: onRetry }}
    />
  );
}
