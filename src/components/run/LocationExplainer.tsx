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
        {t(`run.access.${reason}.title`)}
      </PixelText>
      <PixelText>{t(`run.access.${reason}.message`)}</PixelText>
      <Button
        label={t('run.access.openSettings')}
        accessibilityLabel={t('run.access.openSettings')}
        onPress={openSettings}
      />
    </Card>
  );
}
