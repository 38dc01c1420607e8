import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '../../components/common/Button';
import EmptyListState from '../../components/common/EmptyListState';
import { LIST_PROPS } from '../../components/common/listProps';
import Screen from '../../components/common/Screen';
import RouteCard, { ROUTE_LIST_WINDOW_SIZE } from '../../components/routes/RouteCard';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useLibraryStore } from '../../hooks/useStores';
import type { TabScreenProps } from '../../types/navigation';

export default function RoutesScreen({ navigation }: TabScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation();
  const openPreRun = useOpenPreRun();
  const routes = useLibraryStore((state) => state.routes);

  return (
    <Screen
      title={t('app.tabs.routes')}
      scrollable={false}
      footer={
        <Button
          label={t('run.modes.build')}
          accessibilityLabel={t('run.modes.build')}
          onPress={() => openPreRun('build')}
        />
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={routes}
        windowSize={ROUTE_LIST_WINDOW_SIZE}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            onPress={() => navigation.navigate('RouteDetail', { routeId: item.id })}
          />
        )}
        ListEmptyComponent={<EmptyListState message={t('routes.empty')} />}
      />
    </Screen>
  );
}
