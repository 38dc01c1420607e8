import type {
  WatchLink,
  WatchLinkListener,
  WatchStatus,
} from '../../src/services/watchLink/WatchLink';
import type { Device } from '../../src/types/run';

interface Packet {
  receiver: Device;
  transport: 'message' | 'file';
  json: string;
}

/** Both ends of the link in memory. It reports no paired watch until setStatus says otherwise. */
export class LoopbackWatchLink implements WatchLink {
  watchLaunchCount = 0;
  /** Called with each packet that is sent. Return false to lose it, or to deliver it yourself. */
  filterPacket: (packet: Packet) => boolean = () => true;

  /** The end that a simulated watch uses. */
  readonly watchEnd = this.createEnd('watch', 'phone');
  private readonly phoneEnd = this.createEnd('phone', 'watch');
  private readonly listeners: Partial<Record<Device, WatchLinkListener>> = {};
  /** Files wait here while the watch is unreachable, as they do in the system's queue. */
  private queuedFiles: Packet[] = [];

  readonly connect = this.phoneEnd.connect;
  readonly sendMessage = this.phoneEnd.sendMessage;
  readonly sendFile = this.phoneEnd.sendFile;

  constructor(private status: WatchStatus = 'unpaired') {}

  async launchWatchApp(): Promise<void> {
    this.watchLaunchCount += 1;
  }

  deleteFiles(): void {
    this.queuedFiles = this.queuedFiles.filter((file) => file.receiver !== 'watch');
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    for (const listener of Object.values(this.listeners)) listener.onStatus(status);
    for (const file of this.queuedFiles.splice(0)) this.sendPacket(file);
  }

  /** Never calls the receiver from within the sender's call. */
  deliverPacket({ receiver, json }: Packet): void {
    void Promise.resolve().then(() => this.listeners[receiver]?.onMessage(json));
  }

  private sendPacket(packet: Packet): void {
    if (this.status !== 'reachable') {
      if (packet.transport === 'file') this.queuedFiles.push(packet);
    } else if (this.filterPacket(packet)) {
      this.deliverPacket(packet);
    }
  }

  private createEnd(
    device: Device,
    receiver: Device,
  ): Pick<WatchLink, 'connect' | 'sendMessage' | 'sendFile'> {
    return {
      connect: async (listener) => {
        this.listeners[device] = listener;
        listener.onStatus(this.status);
      },
      sendMessage: async (json) => this.sendPacket({ receiver, transport: 'message', json }),
      sendFile: async (json) => this.sendPacket({ receiver, transport: 'file', json }),
    };
  }
}
