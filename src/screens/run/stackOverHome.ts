import type { PartialState, StackNavigationState } from '@react-navigation/native';
import type { RootStackParamList } from '../../types/navigation';

type StackState = PartialState<StackNavigationState<RootStackParamList>>;

/** The state for navigation.reset in which Back leads Home, and not to an earlier step of the run. */
export function createStackOverHome(topRoute: StackState['routes'][number]): StackState {
  return { index: 1, routes: [{ name: 'Tabs' }, topRoute] };
}
