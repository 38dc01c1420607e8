import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  startFileTransfer,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchLink, WatchLinkListener, WatchStatus } from '../WatchLink';

/** The status is valid only after the session has activated, for which the library has no event. */
const ACTIVATION_DELAY_MS = 2000;

/** The library copies every received file to this directory, and never deletes one. */
const receivedDirectory = new Directory(Paths.document, 'FilesReceived');
/** In the cache, because a file whose transfer outlasts the app gets no event to delete it on. */
const outgoingDirectory = new Directory(Paths.cache, 'WatchOutbox');
const receiveMutex = new Mutex();

async function readStatus(): Promise<WatchStatus> {
  const [isPaired, isInstalled, isReachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  if (!isPaired) return 'unpaired';
  if (!isInstalled) return 'notInstalled';
  return isReachable ? 'reachable' : 'unreachable';
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deliverFile(file: File, listener: WatchLinkListener): Promise<void> {
  await listener.onMessage(await file.text());
  deleteIfExists(file);
}

/** Reads the directory and not the library's queue, which does not survive a restart. */
function deliverReceivedFiles(listener: WatchLinkListener): Promise<void> {
  return receiveMutex.runExclusive(async () => {
    if (!receivedDirectory.exists) return;
    for (const entry of receivedDirectory.list()) {
      if (entry instanceof File) await deliverFile(entry, listener).catch(listener.onError);
    }
  });
}

async function connect(listener: WatchLinkListener): Promise<void> {
  const { onStatus, onMessage, onError } = listener;
  const reportStatus = (): void => void readStatus().then(onStatus).catch(onError);

  // No await may separate these: the first listener releases the buffered events of every type.
  watchEvents.on('message', ({ json }) => void onMessage(String(json)).catch(onError));
  watchEvents.on('file-received', () => void deliverReceivedFiles(listener).catch(onError));
  watchEvents.on('file', ({ uri, endTime }) => {
    try {
      if (endTime !== null) deleteIfExists(new File(uri));
    } catch (error) {
      onError(error);
    }
  });
  watchEvents.on('paired', reportStatus);
  watchEvents.on('installed', reportStatus);
  watchEvents.on('reachability', reportStatus);
  watchEvents.on('activation-error', onError);
  watchEvents.on('file-received-error', onError);
  setTimeout(reportStatus, ACTIVATION_DELAY_MS);

  onStatus(await readStatus());
  await deliverReceivedFiles(listener);
}

export const nativeWatchLink: WatchLink = {
  connect,
  // One string field, because a property list cannot hold null.
  sendMessage: (json) =>
    new Promise((resolve, reject) => sendMessage({ json }, () => resolve(), reject)),
  sendFile: async (json) => {
    outgoingDirectory.create({ idempotent: true });
    const file = new File(outgoingDirectory, `${randomUUID()}.json`);
    file.write(json);
    await startFileTransfer(file.uri);
  },
  launchWatchApp: async () => {
    await startWatchApp({
      activityType: WorkoutActivityType.running,
      locationType: WorkoutSessionLocationType.outdoor,
    });
  },
  deleteFiles: () => [receivedDirectory, outgoingDirectory].forEach(deleteIfExists),
};
