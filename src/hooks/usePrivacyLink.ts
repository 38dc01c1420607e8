import { useEffect } from 'react';
import { Linking } from 'react-native';
import { PRIVACY_LINK } from '../config/privacy';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime } from './useRuntime';

/** Opens the privacy statement when PRIVACY_LINK launches the app or arrives while it runs. */
export function usePrivacyLink(): void {
  const navigation = useRootNavigation();
  const { logError } = useRuntime();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === PRIVACY_LINK) navigation.navigate('Privacy');
    }

    Linking.getInitialURL().then(handleUrl, logError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [navigation, logError]);
}
