import { createAnyPathTimelines } from '../engine/anyPath/anyPathTimelines';
import {
  createDistanceRaceTimeline,
  createRecordTimeline,
} from '../engine/distanceRace/distanceTimelines';
import { listAttempts, findBestAttempt } from '../engine/history/attempts';
import { selectAttemptSamples } from '../engine/history/attemptSamples';
import { createEvenPaceTimeline, createGhostTimeline } from '../engine/race/ghostTimeline';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import type {
  Ghost,
  GhostReference,
  GhostTimeline,
  RacePlan,
  RaceReference,
  RaceTimelines,
  RouteRacePlan,
} from '../types/race';
import type { RouteRecord } from '../types/route';
import type { Run } from '../types/run';
import type { LibraryContext } from './LibraryContext';
import { PathGhostLoader } from './PathGhostLoader';
import { withLoggedError } from './withLoggedError';

export interface RaceOperations {
  /** Resolves to null when the route has been deleted. It reads no sample for ANY PATH. */
  loadRacePlan: (reference: RaceReference) => Promise<RacePlan | null>;
  /** Like loadRacePlan, for callers that handle only routes. */
  loadRouteRacePlan: (
    routeId: string,
    ghost: GhostReference | null,
  ) => Promise<RouteRacePlan | null>;
  /** run has its stored samples. Resolves to null unless it finished a race against a ghost. */
  loadRaceTimelines: (run: Run) => Promise<RaceTimelines | null>;
}

/** A route or a distance, on which a run can be timed. */
interface RaceCourse {
  cacheKey: string;
  lengthM: number;
  createTimeline: (run: Run, raceMs: number) => GhostTimeline;
}

function createRouteCourse(route: RouteRecord): RaceCourse {
  return {
    cacheKey: [route.id, route.updatedAt].join(),
    lengthM: route.lengthM,
    createTimeline: (run, raceMs) => createGhostTimeline(route, selectAttemptSamples(run), raceMs),
  };
}

function createDistanceCourse(distanceM: number): RaceCourse {
  return {
    cacheKey: String(distanceM),
    lengthM: distanceM,
    createTimeline: (run, raceMs) =>
      createRecordTimeline(selectKeptSamples({ ...run, areRidesKept: false }), distanceM, raceMs),
  };
}

export function createRaceOperations(context: LibraryContext): RaceOperations {
  const { database, logError, getContents } = context;
  const { runs, routes } = database;
  /** START, Finish and Run detail need the same ghost, and matching a marathon is slow. */
  let lastTimeline: { key: string; timeline: GhostTimeline } | null = null;

  async function readTimeline(
    course: RaceCourse,
    { runId, raceMs }: GhostReference,
  ): Promise<GhostTimeline | null> {
    const run = runId === null ? undefined : runs.findRecord(runId);
    if (!run) return null;
    const key = [course.cacheKey, run.id, run.updatedAt, raceMs].join();
    if (lastTimeline?.key === key) return lastTimeline.timeline;
    const timeline = course.createTimeline(await runs.readRun(run.id), raceMs);
    lastTimeline = { key, timeline };
    return timeline;
  }

  /** A ghost whose run is deleted or unreadable still runs its time, at an even pace. */
  async function loadGhost(course: RaceCourse, ghost: GhostReference): Promise<Ghost> {
    const timeline = await withLoggedError(readTimeline(course, ghost), logError);
    return { ...ghost, timeline: timeline ?? createEvenPaceTimeline(course.lengthM, ghost.raceMs) };
  }

  async function loadRouteRacePlan(
    routeId: string,
    ghost: GhostReference | null,
  ): Promise<RouteRacePlan | null> {
    const route = routes.findRecord(routeId);
    if (!route) return null;
    return {
      kind: 'route',
      route,
      ghost: ghost && (await loadGhost(createRouteCourse(route), ghost)),
      bestMs: findBestAttempt(listAttempts(runs.getRecords(), routeId))?.raceMs ?? null,
    };
  }

  async function loadRacePlan(reference: RaceReference): Promise<RacePlan | null> {
    switch (reference.kind) {
      case 'route':
        return loadRouteRacePlan(reference.routeId, reference.ghost);
      case 'distance':
        return {
          ...reference,
          ghost: await loadGhost(createDistanceCourse(reference.distanceM), reference.ghost),
        };
      case 'anyPath':
        return { ...reference, ghostSource: new PathGhostLoader(getContents().runs, context) };
    }
  }

  async function loadRaceTimelines(run: Run): Promise<RaceTimelines | null> {
    const { anyPathRace, distanceRace, routeId, raceMs, ghostKind, ghostRunId, ghostMs } = run;
    if (anyPathRace) return createAnyPathTimelines(anyPathRace, selectKeptSamples(run));
    if (distanceRace) {
      const { distanceM } = distanceRace;
      if (distanceRace.raceMs === null) return null;
      const ghost = await loadGhost(createDistanceCourse(distanceM), distanceRace.ghost);
      const runner = createDistanceRaceTimeline(
        selectKeptSamples(run),
        distanceM,
        distanceRace.raceMs,
      );
      return { runner, ghost: ghost.timeline, newGround: [] };
    }
    const route = routeId === null ? undefined : routes.findRecord(routeId);
    if (!route || raceMs === null || ghostKind === null || ghostMs === null) return null;
    const course = createRouteCourse(route);
    const ghost = await loadGhost(course, { kind: ghostKind, runId: ghostRunId, raceMs: ghostMs });
    return { runner: course.createTimeline(run, raceMs), ghost: ghost.timeline, newGround: [] };
  }

  return { loadRacePlan, loadRouteRacePlan, loadRaceTimelines };
}
