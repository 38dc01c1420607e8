import { createStore, type StoreApi } from 'zustand/vanilla';
import type { History } from '../engine/history/history';
import type { Library } from '../library/Library';

/** The library's contents, for screens. */
export type LibraryStore = StoreApi<History>;

export function createLibraryStore(library: Library): LibraryStore {
  const store = createStore(library.getContents);
  library.addContentsListener(store.setState);
  return store;
}
