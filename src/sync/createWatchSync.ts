import type { RecorderListener } from '../recorder/RunRecorder';
import type { WatchStatus } from '../services/watchLink/WatchLink';
import {
  decodeMessage,
  type MessageToPhone,
  messageToPhoneSchema,
  type MessageToWatch,
} from './messages';
import { MessageSender } from './MessageSender';
import { Outbox } from './Outbox';
import { PhoneRunMirror } from './PhoneRunMirror';
import { RunInbox } from './RunInbox';
import type { SyncDependencies } from './SyncContext';
import { WatchRunFollower } from './WatchRunFollower';

export interface WatchSync {
  follower: WatchRunFollower;
  mirrorRun: RecorderListener;
  /** Call it after each change of the library or the profile. */
  handleDataChange: () => void;
  /** Call it once the library is loaded: an empty library would be synced as deletions. */
  connectWatch: () => Promise<void>;
  /** Call it once the profile has its new dataDeletedAt. */
  deleteWatchData: () => Promise<void>;
}

/** The phone's side of docs/watch-protocol.md. */
export function createWatchSync(dependencies: SyncDependencies): WatchSync {
  const { watchLink, library, onSyncChange, logError } = dependencies;
  const sender = new MessageSender<MessageToWatch>(watchLink, logError);
  const context = { ...dependencies, sender };
  const outbox = new Outbox(context);
  const inbox = new RunInbox(context, outbox);
  const mirror = new PhoneRunMirror(context);
  const follower = new WatchRunFollower(context);

  function handleWatchEnd(runId: string): void {
    mirror.handleWatchEnd(runId);
    follower.handleWatchEnd(runId);
  }

  async function handleMessage(message: MessageToPhone): Promise<void> {
    switch (message.type) {
      case 'hello':
        return outbox.handleHello(message);
      case 'ack':
        await outbox.handleAck(message);
        return inbox.sendDeferredAcks();
      case 'runUpsert':
        handleWatchEnd(message.entityId);
        return inbox.handleRun(message);
      case 'liveTick':
        return message.payload.originDevice === 'phone'
          ? mirror.handleTick(message)
          : follower.handleTick(message);
      case 'liveEnd':
        return handleWatchEnd(message.entityId);
    }
  }

  /** A message that is invalid or cannot be stored gets no ack, so the watch keeps it. */
  async function receiveMessage(json: string): Promise<void> {
    try {
      await handleMessage(decodeMessage(json, messageToPhoneSchema));
    } catch (error) {
      logError(error);
    }
  }

  function handleStatus(status: WatchStatus): void {
    if (status === sender.status) return;
    sender.status = status;
    onSyncChange({ status });
    outbox.handleStatusChange().catch(logError);
  }

  function handleDataChange(): void {
    if (sender.hasPeer()) outbox.flushChanges().catch(logError);
  }

  async function deleteWatchData(): Promise<void> {
    watchLink.deleteFiles();
    if (!sender.hasPeer()) return;
    // A run can arrive after the records were deleted and before dataDeletedAt was stored.
    await library.deleteAllRecords();
    // The deleted files included the ones that tell the watch of this deletion.
    await outbox.resendPending();
  }

  return {
    follower,
    mirrorRun: (run, previousRun, outcome) => {
      if (run) mirror.handleRunUpdate(run);
      else if (previousRun && outcome) mirror.handleRunClose(previousRun, outcome);
    },
    handleDataChange,
    connectWatch: () =>
      watchLink.connect({ onStatus: handleStatus, onMessage: receiveMessage, onError: logError }),
    deleteWatchData,
  };
}
