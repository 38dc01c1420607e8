import { hasWatchApp, type WatchLink, type WatchStatus } from '../services/watchLink/WatchLink';
import { encodeMessage, type SyncMessage } from './messages';

const MAX_MESSAGE_BYTES = 60_000;

/** Chooses the transport of each message from its size and the status of the link. */
export class MessageSender<Message extends SyncMessage> {
  status: WatchStatus = 'unpaired';

  constructor(
    private readonly link: Pick<WatchLink, 'sendMessage' | 'sendFile'>,
    private readonly logError: (error: unknown) => void,
  ) {}

  isReachable(): boolean {
    return this.status === 'reachable';
  }

  /** True when the app is installed on a paired device. */
  hasPeer(): boolean {
    return hasWatchApp(this.status);
  }

  /** A failure is only logged, because the protocol recovers from a lost message. */
  sendDurable(message: Message): void {
    const json = encodeMessage(message);
    const isImmediate =
      this.isReachable() && new TextEncoder().encode(json).length <= MAX_MESSAGE_BYTES;
    (isImmediate ? this.link.sendMessage(json) : this.link.sendFile(json)).catch(this.logError);
  }

  /** Drops message when the peer is unreachable. */
  sendLive(message: Message): void {
    if (this.isReachable()) this.link.sendMessage(encodeMessage(message)).catch(this.logError);
  }
}
