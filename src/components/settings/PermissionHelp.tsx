import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastStore } from '../../hooks/useStores';
import Button from '../common/Button';
import PixelText from '../common/PixelText';

interface PermissionHelpProps {
  /** The group of translations that names the permission. */
  textKey: 'health' | 'health.setup' | 'sensors.cadence' | 'sensors.strap';
  service: { openSettings(): Promise<void> };
}

/** Says how to obtain a missing permission, and opens the system page for it. */
export default function PermissionHelp({ textKey, service }: PermissionHelpProps): ReactElement {
  const { t } = useTranslation();
  const showError = useToastStore((state) => state.showError);
  return (
    <>
      <PixelText variant="label">{t(`${textKey}.instructions`)}</PixelText>
      <Button
        variant="secondary"
        label={t(`${textKey}.openSettings`)}
        accessibilityLabel={t(`${textKey}.openSettingsLabel`)}
        onPress={() =>
          service.openSettings().catch((error) => showError(t('common.settingsNotOpened'), error))
        }
      />
    </>
  );
}
