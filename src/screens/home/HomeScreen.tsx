import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import StatGrid from '../../components/common/StatGrid';
import LevelCard from '../../components/home/LevelCard';
import PaceTrendCard from '../../components/home/PaceTrendCard';
import RunLauncher from '../../components/home/RunLauncher';
import WeekCard from '../../components/home/WeekCard';
import LevelUpCard from '../../components/level/LevelUpCard';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useUnits } from '../../hooks/useProfile';
import { useAppStore, useLibraryStore } from '../../hooks/useStores';
import type { TabScreenProps } from '../../types/navigation';
import { formatDistance, formatInteger, getDistanceUnitLabel } from '../../utils/format';
import RecoveryDialog from '../run/RecoveryDialog';

export default function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const openPreRun = useOpenPreRun();
  const runs = useLibraryStore((state) => state.runs);
  const lifetimeM = useLibraryStore((state) => state.lifetimeM);
  const hasUnreadableData = useAppStore((state) => state.unreadableValueCount > 0);

  return (
    <Screen title={t('app.name')} footer={<RunLauncher />}>
      {hasUnreadableData && (
        <Banner
          icon="warning"
          message={t('home.unreadableData')}
          detail={t('home.unreadableDataDetail')}
        />
      )}
      {runs.length === 0 && !hasUnreadableData && (
        <Banner variant="accent" message={t('home.empty')} onPress={() => openPreRun('free')} />
      )}
      <LevelUpCard />
      <LevelCard lifetimeM={lifetimeM} onPress={() => navigation.navigate('Level')} />
      <WeekCard runs={runs} />
      <StatGrid
        stats={[
          {
            label: t('level.lifetime'),
            value: formatDistance(lifetimeM, units, 1),
            unit: getDistanceUnitLabel(units),
          },
          { label: t('home.runs'), value: formatInteger(runs.length) },
        ]}
      />
      <PaceTrendCard runs={runs} />
      <RecoveryDialog />
    </Screen>
  );
}
