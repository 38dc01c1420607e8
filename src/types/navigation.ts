import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RaceSelection } from './race';

export type TabParamList = {
  Home: undefined;
  Routes: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RaceChoice: undefined;
  PreRun: { mode: 'free' | 'build' } | { mode: 'ghost'; race: RaceSelection };
  LiveRun: undefined;
  WatchRun: undefined;
  Finish: undefined;
  RunDetail: { runId: string };
  Trim: { runId: string };
  RoutePart: { runId: string; name: string };
  RouteDetail: { routeId: string };
  Level: undefined;
  Import: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
