import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { isRunActive } from '../recorder/RunRecorder';
import RoutePartScreen from '../screens/history/RoutePartScreen';
import RunDetailScreen from '../screens/history/RunDetailScreen';
import TrimScreen from '../screens/history/TrimScreen';
import LevelScreen from '../screens/level/LevelScreen';
import RouteDetailScreen from '../screens/routes/RouteDetailScreen';
import FinishScreen from '../screens/run/FinishScreen';
import LiveRunScreen from '../screens/run/LiveRunScreen';
import PreRunScreen from '../screens/run/PreRunScreen';
import RaceChoiceScreen from '../screens/run/RaceChoiceScreen';
import WatchRunScreen from '../screens/run/WatchRunScreen';
import ImportScreen from '../screens/settings/ImportScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { COLORS } from '../theme/colors';
import type { LiveRun } from '../types/liveRun';
import type { RootStackParamList } from '../types/navigation';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

/** Android can recreate the screens while the recorder keeps running. */
function getInitialState(run: LiveRun | null): InitialState | undefined {
  if (!run) return undefined;
  return {
    index: 1,
    routes: [{ name: 'Tabs' }, { name: isRunActive(run) ? 'LiveRun' : 'Finish' }],
  };
}

export default function RootNavigator(): ReactElement {
  const { liveRunStore } = useRuntime();
  return (
    <NavigationContainer theme={THEME} initialState={getInitialState(liveRunStore.getState().run)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="RaceChoice" component={RaceChoiceScreen} />
        <Stack.Screen name="PreRun" component={PreRunScreen} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="LiveRun" component={LiveRunScreen} />
          <Stack.Screen name="WatchRun" component={WatchRunScreen} />
          <Stack.Screen name="Finish" component={FinishScreen} />
          <Stack.Screen name="Trim" component={TrimScreen} />
          <Stack.Screen name="RoutePart" component={RoutePartScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
