import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import LinkRow from '../../components/common/LinkRow';
import Screen from '../../components/common/Screen';
import StatGrid from '../../components/common/StatGrid';
import DistanceCard from '../../components/home/DistanceCard';
import LevelCard from '../../components/home/LevelCard';
import PaceTrendCard from '../../components/home/PaceTrendCard';
import RunLauncher from '../../components/home/RunLauncher';
import { formatLevelDistances } from '../../components/level/levelDistances';
import LevelUpCard from '../../components/level/LevelUpCard';
import RecordsCard from '../../components/records/RecordsCard';
import { useCalendar } from '../../hooks/useCalendar';
import { useOpenPreRun } from '../../hooks/useOpenPreRun';
import { useUnits } from '../../hooks/useProfile';
import { useAppStore, useLibraryStore } from '../../hooks/useStores';
import type { TabScreenProps } from '../../types/navigation';
import { formatInteger, getDistanceUnitLabel } from '../../utils/format';
import RecoveryDialog from '../run/RecoveryDialog';

export default function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const calendar = useCalendar();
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
        <>
          <Banner variant="accent" message={t('home.empty')} onPress={() => openPreRun('free')} />
          <LinkRow
            label={t('home.importRuns')}
            subtitle={t('home.importHint')}
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
      <LevelUpCard />
      <LevelCard lifetimeM={lifetimeM} onPress={() => navigation.navigate('Level')} />
      <DistanceCard runs={runs} calendar={calendar} />
      <StatGrid
        stats={[
          {
            label: t('level.lifetime'),
            value: formatLevelDistances(lifetimeM, units).lifetime,
            unit: getDistanceUnitLabel(units),
          },
          { label: t('home.runs'), value: formatInteger(runs.length) },
        ]}
      />
      <RecordsCard />
      <PaceTrendCard runs={runs} calendar={calendar} />
      <RecoveryDialog />
    </Screen>
  );
}
