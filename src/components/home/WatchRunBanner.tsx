import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWatchRunStore } from '../../hooks/useStores';
import { isRunActive } from '../../recorder/RunRecorder';
import Banner from '../common/Banner';

/** A reminder of a watch run that is finished or out of range. */
export default function WatchRunBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasRun = useWatchRunStore((state) => state.run !== null);
  const reason = useWatchRunStore((state) => (isRunActive(state.run) ? 'outOfRange' : 'unsaved'));

  if (!hasRun) return null;
  return (
    <Banner
      variant="accent"
      icon="warning"
      message={t(`watch.banner.${reason}.message`)}
      detail={t(`watch.banner.${reason}.detail`)}
      onPress={() => navigation.navigate('WatchRun')}
    />
  );
}
