import type { Core } from '../runtime/createCore';
import type { WatchLink } from '../services/watchLink/WatchLink';
import type { SyncStore } from '../stores/syncStore';
import type { MessageToWatch } from './messages';
import type { MessageSender } from './MessageSender';

export interface SyncDependencies extends Pick<
  Core,
  | 'clock'
  | 'logError'
  | 'database'
  | 'recorder'
  | 'sensorCache'
  | 'libraryStore'
  | 'profileStore'
  | 'finishStore'
  | 'toastStore'
> {
  watchLink: WatchLink;
}

/** What the parts of the watch sync share. */
export interface SyncContext extends SyncDependencies {
  sender: MessageSender<MessageToWatch>;
  syncStore: SyncStore;
}
