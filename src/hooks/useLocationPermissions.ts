import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationPermissions } from '../services/location/LocationSource';
import { useRefreshOnReturn } from './useRefreshOnReturn';
import { useRuntime } from './useRuntime';
import { useToastStore } from './useStores';

interface LocationPermissionsState {
  /** Null until the system has answered. */
  permissions: LocationPermissions | null;
  requestBackgroundPermission: () => Promise<void>;
}

/** Prompts on mount, and checks again whenever the app returns to the foreground. */
export function useLocationPermissions(): LocationPermissionsState {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const showError = useToastStore((state) => state.showError);
  const [permissions, setPermissions] = useState<LocationPermissions | null>(null);

  const handleError = useCallback(
    (error: unknown) => showError(t('location.access.checkFailed'), error),
    [showError, t],
  );

  useEffect(() => {
    location.requestPermissions().then(setPermissions, handleError);
  }, [location, handleError]);

  useRefreshOnReturn(
    useCallback(
      () => location.getPermissions().then(setPermissions, handleError),
      [location, handleError],
    ),
  );

  return {
    permissions,
    requestBackgroundPermission: () =>
      location.requestBackgroundPermission().then(setPermissions, handleError),
  };
}
