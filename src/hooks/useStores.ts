import type { StoreApi } from 'zustand';
import type { Runtime } from '../runtime/createRuntime';
import { useForegroundStore } from './useForegroundStore';
import { useRuntime } from './useRuntime';

type StoreHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

function createStoreHook<State>(getStore: (runtime: Runtime) => StoreApi<State>): StoreHook<State> {
  return function useRuntimeStore(selector) {
    return useForegroundStore(getStore(useRuntime()), selector);
  };
}

export const useAppStore = createStoreHook((runtime) => runtime.appStore);
export const useFinishStore = createStoreHook((runtime) => runtime.finishStore);
export const useLibraryStore = createStoreHook((runtime) => runtime.libraryStore);
export const useLiveRunStore = createStoreHook((runtime) => runtime.liveRunStore);
export const useProfileStore = createStoreHook((runtime) => runtime.profileStore);
export const useRecoveryStore = createStoreHook((runtime) => runtime.recoveryStore);
export const useToastStore = createStoreHook((runtime) => runtime.toastStore);
export const useHealthStore = createStoreHook((runtime) => runtime.healthStore);
export const useHeartRateStore = createStoreHook((runtime) => runtime.heartRateStore);
export const useSyncStore = createStoreHook((runtime) => runtime.syncStore);
export const useWatchRunStore = createStoreHook((runtime) => runtime.watchRunStore);
export const useFileTaskStore = createStoreHook((runtime) => runtime.fileTaskStore);
export const useImportStore = createStoreHook((runtime) => runtime.importStore);
export const useBackupStore = createStoreHook((runtime) => runtime.backupStore);
