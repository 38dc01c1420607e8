import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import LabelRow from '../../components/common/LabelRow';
import { LIST_PROPS } from '../../components/common/listProps';
import Screen from '../../components/common/Screen';
import AnyPathCard from '../../components/raceChoice/AnyPathCard';
import DistanceChoice from '../../components/raceChoice/DistanceChoice';
import FoundRoutes from '../../components/raceChoice/FoundRoutes';
import NoRoutesCard from '../../components/raceChoice/NoRoutesCard';
import RouteCard, { ROUTE_LIST_WINDOW_SIZE } from '../../components/routes/RouteCard';
import { useFirstFix } from '../../hooks/useForegroundFix';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import type { RootScreenProps } from '../../types/navigation';
import type { RaceSelection } from '../../types/race';
import { formatDistanceToStart } from '../../utils/formatRace';
import { sortByStartDistance } from '../../utils/routeOrder';

export default function RaceChoiceScreen({
  navigation,
}: RootScreenProps<'RaceChoice'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const routes = useLibraryStore((state) => state.routes);
  // A fix that arrives after the first touch is ignored, so that no card moves under the thumb.
  const [isListTouched, setIsListTouched] = useState(false);
  const fix = useFirstFix(routes.length > 0 && !isListTouched);
  const entries = useMemo(() => sortByStartDistance(routes, fix), [routes, fix]);
  const routeLabels: string[] = [t('raceChoice.routes.title')];
  if (fix) routeLabels.push(t('raceChoice.routes.nearestFirst'));

  function openPreRun(race: RaceSelection): void {
    navigation.navigate('PreRun', { mode: 'ghost', race });
  }

  return (
    <Screen title={t('run.modes.ghost')} onBack={() => navigation.goBack()} scrollable={false}>
      <FlatList
        {...LIST_PROPS}
        data={entries}
        windowSize={ROUTE_LIST_WINDOW_SIZE}
        keyExtractor={({ route }) => route.id}
        // The list holds dialogs with fields, whose buttons must take the first tap.
        keyboardShouldPersistTaps="handled"
        onTouchStart={() => setIsListTouched(true)}
        ListHeaderComponent={
          <View style={styles.header}>
            <AnyPathCard onPress={() => openPreRun({ kind: 'anyPath' })} />
            <DistanceChoice onSelect={(distanceM) => openPreRun({ kind: 'distance', distanceM })} />
            <LabelRow labels={routeLabels} />
          </View>
        }
        renderItem={({ item: { route, startDistanceM } }) => (
          <RouteCard
            route={route}
            detail={fix ? formatDistanceToStart(startDistanceM, units) : undefined}
            onPress={() => openPreRun({ kind: 'route', routeId: route.id })}
          />
        )}
        ListEmptyComponent={NoRoutesCard}
        ListFooterComponent={FoundRoutes}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
