import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AnyPathHint from '../../components/preRun/AnyPathHint';
import DistanceRaceSetup from '../../components/preRun/DistanceRaceSetup';
import HintCard from '../../components/preRun/HintCard';
import PreRunLayout from '../../components/preRun/PreRunLayout';
import RouteRaceSetup from '../../components/preRun/RouteRaceSetup';
import HareSprite from '../../components/sprites/HareSprite';
import { MIN_ROUTE_LENGTH_M } from '../../engine/race/routeGeometry';
import { useCurrentRunScreen } from '../../hooks/useCurrentRunScreen';
import { useUnits } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../types/navigation';
import { formatShortDistanceWithUnit } from '../../utils/format';
import { createStackOverHome } from './stackOverHome';

export default function PreRunScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PreRun'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const currentRunScreen = useCurrentRunScreen();

  // Follows the stores and not the button, because the watch can start a run too.
  useEffect(() => {
    if (currentRunScreen) navigation.reset(createStackOverHome({ name: currentRunScreen }));
  }, [currentRunScreen, navigation]);

  if (params.mode !== 'ghost') {
    const distance = formatShortDistanceWithUnit(MIN_ROUTE_LENGTH_M, units);
    const hint = t(`preRun.modeHints.${params.mode}`, { distance });
    return (
      <PreRunLayout title={t(`run.modes.${params.mode}`)} request={params}>
        {() => <HintCard sprite={<HareSprite size="xl" />} hint={hint} />}
      </PreRunLayout>
    );
  }

  const { race } = params;
  switch (race.kind) {
    case 'route':
      return <RouteRaceSetup routeId={race.routeId} attemptId={race.attemptId} />;
    case 'distance':
      return <DistanceRaceSetup distanceM={race.distanceM} />;
    case 'anyPath':
      return (
        <PreRunLayout
          title={t('raceChoice.anyPath.title')}
          request={{ mode: 'ghost', race: { kind: 'anyPath', checkpoint: null } }}
        >
          {(position) => <AnyPathHint position={position} />}
        </PreRunLayout>
      );
  }
}
