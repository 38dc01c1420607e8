import type { Library } from '../library/Library';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { SensorCache } from '../recorder/SensorCache';
import type { Clock } from '../services/clock/Clock';
import type { WatchLink, WatchStatus } from '../services/watchLink/WatchLink';
import type { Database } from '../storage/Database';
import type { LiveRun } from '../types/liveRun';
import type { Profile } from '../types/profile';
import type { MessageToWatch } from './messages';
import type { MessageSender } from './MessageSender';

/** The state of the link to the watch. */
export interface SyncState {
  status: WatchStatus;
  /** The number of changes that the watch has not acknowledged. */
  queuedCount: number;
  lastSyncAt: string | null;
  /** True while a watch that joined the phone's run sends no ticks. */
  isMirrorLinkLost: boolean;
}

/** A run that was started on the watch. The phone shows it and does not record it. */
export interface WatchRunState {
  /** Changes with every tick, so only its own screen may select the whole value. */
  run: LiveRun | null;
  /** Stays true when run becomes null because the link did not return. */
  isLinkLost: boolean;
}

export interface SyncDependencies {
  clock: Clock;
  logError: (error: unknown) => void;
  watchLink: WatchLink;
  database: Database;
  library: Library;
  recorder: RunRecorder;
  sensorCache: SensorCache;
  getProfile: () => Profile;
  onSyncChange: (changes: Partial<SyncState>) => void;
  onWatchRunChange: (changes: Partial<WatchRunState>) => void;
}

/** What the parts of the watch sync share. */
export interface SyncContext extends SyncDependencies {
  sender: MessageSender<MessageToWatch>;
}
