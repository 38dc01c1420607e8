import type { CancelTimer } from '../services/clock/Clock';
import type { RunCommand } from '../types/liveRun';
import { LINK_TIMEOUT_MS } from './LiveSession';
import type { ToPhone } from './messages';
import type { SyncContext } from './SyncContext';
import { WatchRunSession } from './WatchRunSession';

/** A run that is discarded out of range sends nothing, so a lost link cannot be shown forever. */
const LOST_RUN_TIMEOUT_MS = 10 * 60_000;

/** Follows the run that was started on the watch, from its first tick to its end. */
export class WatchRunFollower {
  private readonly endedRunIds = new Set<string>();
  private session: WatchRunSession | null = null;
  private cancelTimeout: CancelTimer | null = null;

  constructor(private readonly context: SyncContext) {}

  /** Returns false while the link is lost, so that a command never arrives much later. */
  sendCommand(command: RunCommand): boolean {
    if (!this.context.sender.isReachable() || this.session?.isLinkLost()) return false;
    this.session?.issueCommand(command);
    return true;
  }

  handleTick(tick: ToPhone<'liveTick'>): void {
    const { clock, onWatchRunChange } = this.context;
    if (this.endedRunIds.has(tick.entityId) || this.session?.isTickObsolete(tick)) return;
    if (this.session?.runId !== tick.entityId) {
      this.session = new WatchRunSession(tick, this.context);
    }
    this.cancelTimeout?.();
    this.cancelTimeout = clock.setTimer(() => this.handleLinkTimeout(), LINK_TIMEOUT_MS);
    onWatchRunChange({ run: this.session.addTick(tick), isLinkLost: false });
  }

  handleWatchEnd(runId: string): void {
    this.endedRunIds.add(runId);
    if (this.session?.runId !== runId) return;
    this.session = null;
    this.cancelTimeout?.();
    this.context.onWatchRunChange({ run: null, isLinkLost: false });
  }

  private handleLinkTimeout(): void {
    const { clock, onWatchRunChange } = this.context;
    // An undelivered command must not pause the watch when the link returns.
    if (this.session) this.session.lastCommand = null;
    this.cancelTimeout = clock.setTimer(() => onWatchRunChange({ run: null }), LOST_RUN_TIMEOUT_MS);
    onWatchRunChange({ isLinkLost: true });
  }
}
