import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabBar from '../components/common/TabBar';
import { useOpenedFiles } from '../hooks/useOpenedFiles';
import { usePrivacyLink } from '../hooks/usePrivacyLink';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import RoutesScreen from '../screens/routes/RoutesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

/** In the order of the screens below. */
const TAB_ICONS = ['home', 'routes', 'history', 'settings'] as const;

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  useOpenedFiles();
  usePrivacyLink();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
    return (
      <TabBar
        tabs={TAB_ICONS.map((icon) => ({ icon, label: t(`app.tabs.${icon}`) }))}
        selectedIndex={state.index}
        onSelect={(index) => navigation.navigate(state.routeNames[index])}
      />
    );
  }

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
