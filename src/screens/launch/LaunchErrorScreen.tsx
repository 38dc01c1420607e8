import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import PixelText from '../../components/common/PixelText';
import Screen from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useStores';

export default function LaunchErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const launchApp = useAppStore((state) => state.launchApp);
  const hasRetryFailed = useAppStore((state) => state.hasRetryFailed);
  const isPartlyReadable = useAppStore((state) => state.unreadableValueCount > 0);
  const openAnyway = useAppStore((state) => state.openAnyway);

  const footer = hasRetryFailed && (
    <>
      <PixelText variant="label" color="muted" align="center">
        {t(isPartlyReadable ? 'app.openAnywayHelp' : 'app.loadFailedHelp')}
      </PixelText>
      {isPartlyReadable && (
        <Button
          variant="secondary"
          label={t('app.openAnyway')}
          accessibilityLabel={t('app.openAnyway')}
          onPress={openAnyway}
        />
      )}
    </>
  );

  return (
    <Screen title={t('app.name')} footer={footer}>
      <EmptyState
        variant="error"
        message={t('app.loadFailed')}
        action={{ label: t('app.retry'), accessibilityLabel: t('app.retry'), onPress: launchApp }}
      />
    </Screen>
  );
}
