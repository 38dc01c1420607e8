/** The watch is `reachable` only while it is in range and its app is open or recording. */
export type WatchStatus = 'unsupported' | 'unpaired' | 'notInstalled' | 'unreachable' | 'reachable';

export function hasWatchApp(status: WatchStatus): boolean {
  return status === 'reachable' || status === 'unreachable';
}

export interface WatchLinkListener {
  /** Also called with the initial status, and can repeat the current one. */
  onStatus: (status: WatchStatus) => void;
  /** Receives a message or the text of a file. The file is deleted once this resolves. */
  onMessage: (json: string) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Carries text to and from the watch. Anything can be lost, repeated or reordered. */
export interface WatchLink {
  /** Called once. It also delivers the files that arrived while the app was closed. */
  connect(listener: WatchLinkListener): Promise<void>;
  /** Needs a reachable watch, and json of less than about 64 KB. */
  sendMessage(json: string): Promise<void>;
  /** Resolves once the system has queued the file, which it delivers in the background. */
  sendFile(json: string): Promise<void>;
  /** May never settle. */
  launchWatchApp(): Promise<void>;
  /** Deletes the received and outgoing files that are still on the phone. */
  deleteFiles(): void;
}
