import { useEffect } from 'react';
import { useRootNavigation } from './useRootNavigation';
import { useToastStore } from './useStores';

/**
 * While isEnabled, Android's back button shows message and does not leave the screen.
 * usePreventRemove would also block the navigation that follows FINISH or SAVE.
 */
export function useBackGuard(isEnabled: boolean, message: string): void {
  const navigation = useRootNavigation();
  const showToast = useToastStore((state) => state.showToast);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      showToast(message);
    });
  }, [isEnabled, message, navigation, showToast]);
}
