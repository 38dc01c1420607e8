import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentRunScreen } from '../../hooks/useCurrentRunScreen';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import WatchRunBanner from './WatchRunBanner';

/** The three mode buttons, or the way back to a run that is already in progress. */
export default function RunLauncher(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const currentRunScreen = useCurrentRunScreen();

  if (currentRunScreen) {
    return (
      <Banner
        icon="play"
        message={t(`home.currentRun.${currentRunScreen}`)}
        detail={t('home.returnToRun')}
        onPress={() => navigation.navigate(currentRunScreen)}
      />
    );
  }

  return (
    <>
      <WatchRunBanner />
      <Button
        icon="play"
        label={t('run.modes.free')}
        accessibilityLabel={t('run.modes.free')}
        onPress={() => navigation.navigate('PreRun', { mode: 'free' })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('run.modes.ghost')}
          accessibilityLabel={t('run.modes.ghost')}
          onPress={() => navigation.navigate('RaceChoice')}
        />
        <Button
          variant="secondary"
          label={t('run.modes.build')}
          accessibilityLabel={t('run.modes.build')}
          onPress={() => navigation.navigate('PreRun', { mode: 'build' })}
        />
      </ButtonRow>
    </>
  );
}
