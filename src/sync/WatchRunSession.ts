import { CourseGuide } from '../engine/guidance/CourseGuide';
import { createEvenPaceTimeline } from '../engine/race/ghostTimeline';
import { LiveTrail } from '../engine/recording/LiveTrail';
import type { LiveRun, RunPlan } from '../types/liveRun';
import type { RouteRacePlan } from '../types/race';
import { getUtcOffsetMinutes } from '../utils/timestamps';
import { LiveSession } from './LiveSession';
import type { ToPhone } from './messages';
import type { SyncContext } from './SyncContext';

type Tick = ToPhone<'liveTick'>;

/** The ticks carry the gap and the ghost's position, so an even pace can stand for its timeline. */
function createRacePlan(
  { payload: { race } }: Tick,
  { database }: SyncContext,
): RouteRacePlan | null {
  const route = race && database.routes.findRecord(race.routeId);
  if (!route) return null;
  const ghost = race.ghost && {
    ...race.ghost,
    timeline: createEvenPaceTimeline(route.lengthM, race.ghost.raceMs),
  };
  return { kind: 'route', route, ghost, bestMs: race.bestMs };
}

/** Turns the ticks of a run that only the watch records into snapshots for the phone's screen. */
export class WatchRunSession extends LiveSession {
  /** Like the trail, it starts at the first tick that the phone received. */
  private readonly plan: RunPlan;
  private readonly trail = new LiveTrail();
  private readonly guide: CourseGuide | null;
  private segmentIndex = 0;

  constructor(firstTick: Tick, context: SyncContext) {
    super(firstTick.entityId, context);
    const race = createRacePlan(firstTick, context);
    this.guide = race && new CourseGuide(race);
    this.plan = {
      runId: this.runId,
      mode: race ? 'ghost' : 'free',
      startedAt: firstTick.updatedAt,
      utcOffsetMinutes: getUtcOffsetMinutes(context.clock.now()),
      originDevice: 'watch',
      autoPause: context.getProfile().autoPause,
      race,
    };
  }

  addTick(tick: Tick): LiveRun {
    const { metrics, sensors } = tick.payload;
    const isPaused = metrics.status === 'paused';
    if (isPaused || this.isLinkLost()) this.segmentIndex += 1;
    if (!isPaused && metrics.position) {
      const { segmentIndex } = this;
      this.trail.addSample({ ...metrics.position, distM: metrics.distanceM, segmentIndex });
    }
    this.acceptTick(tick);
    const race = this.plan.race && metrics.race && { ...metrics.race, pathGhost: null };
    const trail = this.trail.segments;
    const runMetrics = { ...metrics, race, trail, isRiding: false };
    const guidance = this.guide?.updateGuidance(runMetrics);
    return { plan: this.plan, metrics: runMetrics, sensors, guidance };
  }
}
