import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TileMapContext } from './src/components/map/TileMapContext';
import { EquipmentContext } from './src/components/sprites/EquipmentContext';
import { RuntimeContext } from './src/hooks/useRuntime';
import ErrorBoundary from './src/navigation/ErrorBoundary';
import RootNavigator from './src/navigation/RootNavigator';
import ToastHost from './src/navigation/ToastHost';
import type { Runtime } from './src/runtime/createRuntime';
import LaunchErrorScreen from './src/screens/launch/LaunchErrorScreen';
import type { TileMapProps } from './src/services/map/TileMap';
import { FONT_ASSETS } from './src/theme/fonts';

interface AppProps {
  runtime: Runtime;
  /** Null when the build has no map key. */
  tileMap: ComponentType<TileMapProps> | null;
}

export default function App({ runtime, tileMap }: AppProps): ReactElement | null {
  const [isFontLoaded, fontError] = useFonts(FONT_ASSETS);
  const launchStatus = useStore(runtime.appStore, (state) => state.launchStatus);
  const areTilesEnabled = useStore(runtime.profileStore, (state) => state.profile.mapTiles);
  const equippedItemId = useStore(runtime.profileStore, (state) => state.profile.equippedItemId);
  const isLoading = launchStatus === 'loading' || !(isFontLoaded || fontError);

  useEffect(() => {
    if (fontError) runtime.logError(fontError);
  }, [fontError, runtime]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <RuntimeContext value={runtime}>
      <TileMapContext value={areTilesEnabled ? tileMap : null}>
        <EquipmentContext value={equippedItemId}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <ErrorBoundary>
              {launchStatus === 'ready' ? <RootNavigator /> : <LaunchErrorScreen />}
              <ToastHost />
            </ErrorBoundary>
          </SafeAreaProvider>
        </EquipmentContext>
      </TileMapContext>
    </RuntimeContext>
  );
}
