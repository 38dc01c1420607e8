import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyAccuracy } from '../../engine/recording/gpsState';
import { useRecentFix } from '../../hooks/useForegroundFix';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLiveRunStore, useToastStore } from '../../hooks/useStores';
import type { RunRequest } from '../../stores/liveRunStore';
import type { Coordinate } from '../../types/geo';
import Banner from '../common/Banner';
import Screen from '../common/Screen';
import BatteryWarning from '../run/BatteryWarning';
import LocationExplainer from '../run/LocationExplainer';
import GpsCard from './GpsCard';
import StartControls from './StartControls';

interface PreRunLayoutProps {
  title: string;
  /** The run that START begins. Null disables START. */
  request: RunRequest | null;
  /** Renders what is particular to the kind of run. position is null without a recent fix. */
  children: (position: Coordinate | null) => ReactNode;
}

/** The location access, the GPS state and START, which every kind of run shares. */
export default function PreRunLayout({
  title,
  request,
  children,
}: PreRunLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const startRun = useLiveRunStore((state) => state.startRun);
  const showError = useToastStore((state) => state.showError);
  const { permissions, requestBackgroundPermission } = useLocationPermissions();
  const isGranted = permissions?.foreground === 'granted';
  const fix = useRecentFix(isGranted);
  const gpsState = fix ? classifyAccuracy(fix.accuracyM) : 'searching';

  async function handleStart(): Promise<void> {
    try {
      if (request) await startRun(request);
    } catch (error) {
      showError(t('preRun.startFailed'), error);
    }
  }

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <StartControls
          isBlocked={!isGranted || !request}
          hasGoodSignal={gpsState === 'good'}
          onStart={handleStart}
        />
      }
    >
      {permissions && permissions.foreground !== 'granted' ? (
        <LocationExplainer access={permissions.foreground} />
      ) : (
        <GpsCard gpsState={gpsState} fix={fix} />
      )}
      {isGranted && !permissions.isBackgroundGranted && (
        <Banner
          variant="accent"
          icon="warning"
          message={t('location.access.backgroundWarning')}
          detail={t('location.access.backgroundAction')}
          onPress={requestBackgroundPermission}
        />
      )}
      {isGranted && <BatteryWarning />}
      {children(fix)}
    </Screen>
  );
}
