import { Linking } from 'react-native';
import type { Links } from '../Links';

/** Linking repeats the launch URL for as long as the app runs. */
let isLaunchUrlDelivered = false;

export const systemLinks: Links = {
  addUrlListener(prefix, { onUrl, onError }) {
    Linking.getInitialURL().then((url) => {
      if (isLaunchUrlDelivered || !url?.startsWith(prefix)) return;
      isLaunchUrlDelivered = true;
      onUrl(url);
    }, onError);

    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(prefix)) onUrl(url);
    });
    return () => subscription.remove();
  },
};
