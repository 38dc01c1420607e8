import { AppState } from 'react-native';
import { intentLinksModule } from '../../../../modules/intent-links';
import type { Links } from '../Links';

export const systemLinks: Links = {
  addUrlListener(prefix, { onUrl, onError }) {
    function deliverPendingUrl(): void {
      intentLinksModule.takeUrl(prefix).then((url) => {
        if (url !== null) onUrl(url);
      }, onError);
    }

    deliverPendingUrl();
    // Android pauses the activity before each new intent, and resumes it afterwards.
    const subscription = AppState.addEventListener('change', deliverPendingUrl);
    return () => subscription.remove();
  },
};
