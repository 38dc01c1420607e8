import { useEffect } from 'react';
import { PRIVACY_LINK } from '../config/privacy';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime } from './useRuntime';

/** Opens the privacy statement when PRIVACY_LINK launches the app or arrives while it runs. */
export function usePrivacyLink(): void {
  const navigation = useRootNavigation();
  const { links, logError } = useRuntime();

  useEffect(
    () =>
      links.addUrlListener(PRIVACY_LINK, {
        onUrl: () => navigation.navigate('Privacy'),
        onError: logError,
      }),
    [links, navigation, logError],
  );
}
