import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import type { LocationAccess } from '../../services/location/LocationSource';
import Button from '../common/Button';
import Card from '../common/Card';
import PixelText from '../common/PixelText';

interface LocationExplainerProps {
  access: Exclude<LocationAccess, 'granted'>;
}

export default function LocationExplainer({ access }: LocationExplainerProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const showError = useToastStore((state) => state.showError);
  // Access stays undetermined when the runner dismisses the system's prompt.
  const reason = access === 'undetermined' ? 'denied' : access;

  function openSettings(): Promise<void> {
    return location
      .openSettings(access)
      .catch((error: unknown) => showError(t('common.settingsNotOpened'), error));
  }

  return (
    <Card variant="accent">
      <PixelText role="heading" variant="title">
        {t(`location.access.${reason}.title`)}
      </PixelText>
      <PixelText>{t(`location.access.${reason}.message`)}</PixelText>
      <Button
        label={t('location.access.openSettings')}
        accessibilityLabel={t('location.access.openSettings')}
        onPress={openSettings}
      />
    </Card>
  );
}
