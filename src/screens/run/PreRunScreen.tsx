import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import CoursePreview from '../../components/run/CoursePreview';
import GhostPicker from '../../components/run/GhostPicker';
import GpsCard from '../../components/run/GpsCard';
import LocationExplainer from '../../components/run/LocationExplainer';
import ModeCard from '../../components/run/ModeCard';
import StartControls from '../../components/run/StartControls';
import { classifyAccuracy } from '../../engine/recording/gpsState';
import { useCurrentRunScreen } from '../../hooks/useCurrentRunScreen';
import { useRecentFix } from '../../hooks/useForegroundFix';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLiveRunStore, useToastStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../types/navigation';
import type { GhostChoice } from '../../types/race';
import { createStackOverHome } from './stackOverHome';

export default function PreRunScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PreRun'>): ReactElement {
  const { t } = useTranslation();
  const currentRunScreen = useCurrentRunScreen();
  const startRun = useLiveRunStore((state) => state.startRun);
  const showError = useToastStore((state) => state.showError);
  const routeId =
    params.mode === 'ghost' && params.race.kind === 'route' ? params.race.routeId : null;
  const route = useSavedRoute(routeId);
  const [ghostChoice, setGhostChoice] = useState<GhostChoice>({ kind: 'best' });
  const { permissions, requestBackgroundPermission } = useLocationPermissions();
  const isGranted = permissions?.foreground === 'granted';
  const fix = useRecentFix(isGranted);

  // Follows the stores and not the button, because the watch can start a run too.
  useEffect(() => {
    if (currentRunScreen) navigation.reset(createStackOverHome({ name: currentRunScreen }));
  }, [currentRunScreen, navigation]);

  const gpsState = fix ? classifyAccuracy(fix.accuracyM) : 'searching';
  const isRouteMissing = params.mode === 'ghost' && !route;

  async function handleStart(): Promise<void> {
    try {
      await startRun(
        params.mode === 'ghost' ? { mode: 'ghost', routeId: routeId ?? '', ghostChoice } : params,
      );
    } catch (error) {
      showError(t('preRun.startFailed'), error);
    }
  }

  return (
    <Screen
      title={t(`run.modes.${params.mode}`)}
      onBack={() => navigation.goBack()}
      footer={
        <StartControls
          isBlocked={!isGranted || isRouteMissing}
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
      {params.mode !== 'ghost' && <ModeCard mode={params.mode} />}
      {isRouteMissing && <Banner icon="warning" message={t('routes.detail.missing')} />}
      {route && (
        <>
          <GhostPicker route={route} choice={ghostChoice} onChoiceChange={setGhostChoice} />
          <CoursePreview route={route} position={fix} />
        </>
      )}
    </Screen>
  );
}
