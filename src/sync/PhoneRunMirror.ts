import { isRunActive } from '../recorder/RunRecorder';
import { withTimeout } from '../services/clock/withTimeout';
import type { LiveRun, RunCommand, RunOutcome, RunPlan, RunStatus } from '../types/liveRun';
import { createTimestamp } from '../utils/timestamps';
import { createLiveStartPayload } from './createPayloads';
import { createRaceDisplay } from './createRaceDisplay';
import { LiveSession } from './LiveSession';
import type { PayloadToWatch, ToPhone } from './messages';
import type { SyncContext } from './SyncContext';

const START_INTERVAL_MS = 3000;
const LAUNCH_TIMEOUT_MS = 15_000;

/** The command that brings the watch to each status. Each device auto-pauses by itself. */
const COMMANDS_BY_STATUS: Record<RunStatus, RunCommand> = {
  recording: 'resume',
  autoPaused: 'resume',
  paused: 'pause',
  finishing: 'finish',
};

type RunEnd = PayloadToWatch<'liveEnd'>;

/** Makes the watch record the phone's run too, and exchanges commands and sensor readings. */
export class PhoneRunMirror {
  private session: LiveSession | null = null;
  private run: LiveRun | null = null;
  private hasWatchEnded = false;
  private isMirrorLinkLost = false;
  private startSentAtMs = -Infinity;
  private readonly endsByRunId = new Map<string, RunEnd>();

  constructor(private readonly context: SyncContext) {}

  async handleTick(tick: ToPhone<'liveTick'>): Promise<void> {
    const { recorder, sensorCache } = this.context;
    if (this.session?.runId !== tick.entityId) return this.sendEnd(tick.entityId);
    if (this.hasWatchEnded || this.session.isTickObsolete(tick)) return;

    sensorCache.setReading('hr', 'watch', tick.payload.sensors.hr);
    sensorCache.setReading('cadence', 'watch', tick.payload.sensors.cadence);
    const command = this.session.acceptTick(tick);
    this.setLinkLost(false);
    if (tick.payload.race === null) this.sendRace(tick.entityId);
    if (command) await recorder.applyCommand(command);
  }

  /** The watch saved or discarded its copy, so its silence is not a lost link. */
  handleWatchEnd(runId: string): void {
    if (this.session?.runId !== runId) return;
    this.hasWatchEnded = true;
    this.setLinkLost(false);
  }

  handleRunUpdate(run: LiveRun): void {
    const { sender, getProfile } = this.context;
    if (this.hasWatchEnded || !sender.hasPeer()) return;
    // An open session outlasts the setting, because its watch still needs the commands.
    if (!this.session && !getProfile().recordOnWatch) return;
    this.run = run;
    const session = (this.session ??= this.openSession(run));
    if (!session.hasWatchJoined() && isRunActive(run)) this.sendStartIfDue(run.plan);
    const command = COMMANDS_BY_STATUS[run.metrics.status];
    if (command !== session.lastCommand?.command) session.issueCommand(command);
    this.setLinkLost(session.isLinkLost());
  }

  handleRunClose({ plan: { runId }, metrics: { movingMs } }: LiveRun, outcome: RunOutcome): void {
    if (!this.session) return;
    this.session = null;
    this.run = null;
    this.hasWatchEnded = false;
    this.setLinkLost(false);
    this.endsByRunId.set(runId, { outcome, movingMs });
    this.sendEnd(runId);
  }

  private openSession(run: LiveRun): LiveSession {
    const { watchLink, clock, logError } = this.context;
    if (isRunActive(run)) {
      withTimeout(watchLink.launchWatchApp(), LAUNCH_TIMEOUT_MS, clock).catch(logError);
    }
    this.startSentAtMs = -Infinity;
    return new LiveSession(run.plan.runId, this.context);
  }

  private sendStartIfDue(plan: RunPlan): void {
    const nowMs = this.context.clock.now();
    if (Math.abs(nowMs - this.startSentAtMs) < START_INTERVAL_MS) return;
    this.startSentAtMs = nowMs;
    this.context.sender.sendLive({
      type: 'liveStart',
      entityId: plan.runId,
      updatedAt: createTimestamp(nowMs),
      payload: createLiveStartPayload(plan),
    });
  }

  private sendRace(entityId: string): void {
    const { clock, sender, getProfile } = this.context;
    const payload = this.run && createRaceDisplay(this.run, getProfile().units);
    if (!payload) return;
    const updatedAt = createTimestamp(clock.now());
    sender.sendLive({ type: 'liveRace', entityId, updatedAt, payload });
  }

  /** A run with no known end can be a Draft, which the watch must keep recording. */
  private findEnd(runId: string): RunEnd | undefined {
    const savedRun = this.context.database.runs.findRecord(runId);
    return (
      this.endsByRunId.get(runId) ?? (savedRun && { outcome: 'saved', movingMs: savedRun.movingMs })
    );
  }

  private sendEnd(entityId: string): void {
    const payload = this.findEnd(entityId);
    if (!payload) return;
    const updatedAt = createTimestamp(this.context.clock.now());
    this.context.sender.sendLive({ type: 'liveEnd', entityId, updatedAt, payload });
  }

  private setLinkLost(isMirrorLinkLost: boolean): void {
    if (this.isMirrorLinkLost === isMirrorLinkLost) return;
    this.isMirrorLinkLost = isMirrorLinkLost;
    this.context.onSyncChange({ isMirrorLinkLost });
  }
}
