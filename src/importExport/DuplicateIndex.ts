import { millisecondsInDay } from 'date-fns/constants';
import { computeDistanceM } from '../engine/geo/distance';
import { Course } from '../engine/race/Course';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import { type Interval, IntervalIndex } from './IntervalIndex';

const LENGTH_BUCKET_M = 200;
const LENGTH_TOLERANCE = 0.01;
const PROBE_COUNT = 32;
const MAX_PROBE_DISTANCE_M = 25;

type RunTimes = Interval & { id: string };

function getRunTimes({ id, startedAt, endedAt }: RunSummary): RunTimes {
  return { id, start: Date.parse(startedAt), end: Date.parse(endedAt) };
}

function getLengthRange({ lengthM }: RouteRecord): Interval {
  return { start: lengthM * (1 - LENGTH_TOLERANCE), end: lengthM * (1 + LENGTH_TOLERANCE) };
}

function isSamePath(left: RouteRecord, right: RouteRecord): boolean {
  if (Math.abs(left.lengthM - right.lengthM) > left.lengthM * LENGTH_TOLERANCE) return false;
  if (computeDistanceM(left.points[0], right.points[0]) > MAX_PROBE_DISTANCE_M) return false;
  const courses = [new Course(left), new Course(right)];
  const fractions = Array.from({ length: PROBE_COUNT }, (_, index) => (index + 1) / PROBE_COUNT);
  return fractions.every((fraction) => {
    const [from, to] = courses.map((course) => course.getCoordinate(fraction * course.lengthM));
    return computeDistanceM(from, to) <= MAX_PROBE_DISTANCE_M;
  });
}

/** Recognizes a run or a route that is already stored, whatever its name, format or device. */
export class DuplicateIndex {
  private readonly runs = new IntervalIndex<RunTimes>(millisecondsInDay, (times) => times);
  private readonly routes = new IntervalIndex(LENGTH_BUCKET_M, getLengthRange);

  constructor(runs: readonly RunSummary[], routes: readonly RouteRecord[]) {
    for (const run of runs) this.addRun(run);
    for (const route of routes) this.addRoute(route);
  }

  addRun(run: RunSummary): void {
    this.runs.addItem(getRunTimes(run));
  }

  addRoute(route: RouteRecord): void {
    this.routes.addItem(route);
  }

  /**
   * A runner does one run at a time, so a stored run that covers most of run is the same one.
   * A short false start does not keep the full recording of another device out.
   */
  findRunId(run: RunSummary): string | undefined {
    const times = getRunTimes(run);
    return this.runs.listCandidates(times).find(({ start, end }) => {
      const overlapMs = Math.min(end, times.end) - Math.max(start, times.start);
      return overlapMs > run.movingMs / 2;
    })?.id;
  }

  /** The reverse direction is a different route. */
  findRouteId(route: RouteRecord): string | undefined {
    return this.routes.listCandidates(route).find((stored) => isSamePath(stored, route))?.id;
  }
}
