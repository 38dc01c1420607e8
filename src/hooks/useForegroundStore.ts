import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { runInForeground } from './runInForeground';

/**
 * Like zustand's useStore, but changes in the background render once, on return. Android would
 * otherwise queue the view updates of a whole locked run and apply them in one frame.
 */
export function useForegroundStore<State, Slice>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selector: (state: State) => Slice,
): Slice {
  const subscribe = useCallback(
    (onChange: () => void) =>
      runInForeground(() => {
        onChange();
        return store.subscribe(onChange);
      }),
    [store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
