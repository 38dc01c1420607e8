import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRuntime } from '../../hooks/useRuntime';
import { useToastStore } from '../../hooks/useStores';
import type { BatteryRestriction } from '../../services/battery/Battery';
import Banner from '../common/Banner';

/** Renders nothing unless a battery setting can stop the recording. */
export default function BatteryWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { battery, logError } = useRuntime();
  const showError = useToastStore((state) => state.showError);
  const [restriction, setRestriction] = useState<BatteryRestriction | null>(null);
  useRefreshOnReturn(
    useCallback(() => battery.getRestriction().then(setRestriction, logError), [battery, logError]),
  );

  if (restriction === null) return null;
  return (
    <Banner
      variant="accent"
      icon="warning"
      message={t(`location.battery.${restriction}.warning`)}
      detail={t(`location.battery.${restriction}.action`)}
      onPress={() =>
        battery
          .openSettings(restriction)
          .catch((error) => showError(t('common.settingsNotOpened'), error))
      }
    />
  );
}
