import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import { LIST_PROPS } from '../../components/common/listProps';
import PixelText from '../../components/common/PixelText';
import Screen from '../../components/common/Screen';
import DeletedRecordScreen from '../../components/review/DeletedRecordScreen';
import AttemptOffers from '../../components/routes/AttemptOffers';
import AttemptRow from '../../components/routes/AttemptRow';
import AttemptsChart from '../../components/routes/AttemptsChart';
import RouteActionButtons from '../../components/routes/RouteActionButtons';
import RouteOverview from '../../components/routes/RouteOverview';
import { listAttempts } from '../../engine/history/attempts';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useLibraryStore } from '../../hooks/useStores';
import { SPACING } from '../../theme/spacing';
import type { RootScreenProps } from '../../types/navigation';

export default function RouteDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  const openPreRun = useOpenPreRun();
  const route = useSavedRoute(params.routeId);
  const runs = useLibraryStore((state) => state.runs);
  const attempts = useMemo(() => listAttempts(runs, params.routeId), [runs, params.routeId]);
  const candidateRoutes = useMemo(() => (route ? [route] : []), [route]);
  if (!route) return <DeletedRecordScreen kind="route" />;

  const header = (
    <View style={styles.header}>
      <RouteOverview route={route} />
      <AttemptsChart attempts={attempts} />
      <RouteActionButtons route={route} />
      <AttemptOffers runs={runs} routes={candidateRoutes} isInitiallyCollapsed />
      <PixelText role="heading" variant="label" color="muted" style={styles.listTitle}>
        {t(attempts.length > 0 ? 'routes.attempts.listTitle' : 'routes.attempts.empty')}
      </PixelText>
    </View>
  );
  const footer = (
    <Button
      icon="play"
      label={t('routes.detail.race')}
      accessibilityLabel={t('routes.detail.race')}
      onPress={() => openPreRun('ghost', route.id)}
    />
  );

  return (
    <Screen
      key={route.id}
      title={route.name}
      onBack={() => navigation.goBack()}
      scrollable={false}
      footer={footer}
    >
      <FlatList
        {...LIST_PROPS}
        // Otherwise the list takes the first tap on the rename dialog to close the keyboard.
        keyboardShouldPersistTaps="handled"
        data={attempts}
        renderItem={({ item }) => <AttemptRow run={item} route={route} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  listTitle: { marginVertical: SPACING.sm },
});
