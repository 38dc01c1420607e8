import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyListState from '../../components/common/EmptyListState';
import LabelRow from '../../components/common/LabelRow';
import { LIST_PROPS } from '../../components/common/listProps';
import Screen from '../../components/common/Screen';
import RouteCard, { ROUTE_LIST_WINDOW_SIZE } from '../../components/routes/RouteCard';
import { useFirstFix } from '../../hooks/useForegroundFix';
import { useUnits } from '../../hooks/useProfile';
import { useLibraryStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import type { RootScreenProps } from '../../types/navigation';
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
  const orderLabel = t(fix ? 'preRun.routeChoice.nearestFirst' : 'preRun.routeChoice.newestFirst');

  return (
    <Screen
      title={t('preRun.routeChoice.title')}
      onBack={() => navigation.goBack()}
      scrollable={false}
    >
      <FlatList
        {...LIST_PROPS}
        data={entries}
        windowSize={ROUTE_LIST_WINDOW_SIZE}
        keyExtractor={({ route }) => route.id}
        onTouchStart={() => setIsListTouched(true)}
        ListHeaderComponent={routes.length > 0 ? <LabelRow labels={[orderLabel]} /> : null}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item: { route, startDistanceM } }) => (
          <RouteCard
            route={route}
            detail={fix ? formatDistanceToStart(startDistanceM, units) : undefined}
            onPress={() =>
              navigation.navigate('PreRun', {
                mode: 'ghost',
                race: { kind: 'route', routeId: route.id },
              })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyListState
            message={t('routes.empty')}
            action={{
              label: t('run.modes.build'),
              accessibilityLabel: t('run.modes.build'),
              onPress: () => navigation.navigate('PreRun', { mode: 'build' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
