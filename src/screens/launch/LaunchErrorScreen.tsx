import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useStores';

export default function LaunchErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const launchApp = useAppStore((state) => state.launchApp);
  return (
    <Screen title={t('app.name')}>
      <EmptyState
        variant="error"
        message={t('app.loadFailed')}
        action={{ label: t('app.retry'), accessibilityLabel: t('app.retry'), onPress: launchApp }}
      />
    </Screen>
  );
}
