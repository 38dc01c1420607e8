import type { RunCommand } from '../types/liveRun';
import { createUpdatedAt } from '../utils/timestamps';
import type { ToPhone } from './messages';
import type { SyncContext } from './SyncContext';

export const LINK_TIMEOUT_MS = 10_000;

export interface TimedCommand {
  command: RunCommand;
  updatedAt: string;
}

/** The later command wins, whichever device it came from. */
export function supersedesCommand(candidate: TimedCommand, current: TimedCommand | null): boolean {
  return current === null || candidate.updatedAt > current.updatedAt;
}

/** Orders the ticks and commands of one run, whichever device started it. */
export class LiveSession {
  lastCommand: TimedCommand | null = null;
  private lastTick: { updatedAt: string; receivedAtMs: number } | null = null;

  constructor(
    readonly runId: string,
    private readonly context: Pick<SyncContext, 'clock' | 'sender'>,
  ) {}

  hasWatchJoined(): boolean {
    return this.lastTick !== null;
  }

  isLinkLost(): boolean {
    if (this.lastTick === null) return false;
    return Math.abs(this.context.clock.now() - this.lastTick.receivedAtMs) >= LINK_TIMEOUT_MS;
  }

  /** After a lost link any tick is new, because the watch can restart with an earlier clock. */
  isTickObsolete({ updatedAt }: ToPhone<'liveTick'>): boolean {
    return this.lastTick !== null && updatedAt <= this.lastTick.updatedAt && !this.isLinkLost();
  }

  /** Repeats a command that the watch missed. Returns a command that the phone has to apply. */
  acceptTick({ updatedAt, payload }: ToPhone<'liveTick'>): RunCommand | null {
    this.lastTick = { updatedAt, receivedAtMs: this.context.clock.now() };
    const watchCommand = payload.lastCommand;
    if (watchCommand && supersedesCommand(watchCommand, this.lastCommand)) {
      this.lastCommand = watchCommand;
      return watchCommand.command;
    }
    if (this.lastCommand && supersedesCommand(this.lastCommand, watchCommand)) {
      this.sendCommand(this.lastCommand);
    }
    return null;
  }

  issueCommand(command: RunCommand): void {
    const updatedAt = createUpdatedAt(this.context.clock.now(), this.lastCommand?.updatedAt);
    this.lastCommand = { command, updatedAt };
    this.sendCommand(this.lastCommand);
  }

  private sendCommand({ command, updatedAt }: TimedCommand): void {
    const header = { entityId: this.runId, updatedAt };
    this.context.sender.sendLive({ type: 'liveCommand', ...header, payload: { command } });
  }
}
