import { millisecondsInDay } from 'date-fns/constants';
import { computeDistanceM } from '../engine/geo/distance';
import { Course } from '../engine/race/Course';
import type { Library } from '../library/Library';
import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';
import { computeOverlap, getTimeRange, isSameRun } from './compareRuns';
import { type Interval, IntervalIndex } from './IntervalIndex';

const LENGTH_BUCKET_M = 200;
const LENGTH_TOLERANCE = 0.01;
const PROBE_COUNT = 32;
const MAX_PROBE_DISTANCE_M = 25;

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
  /** Without their samples. */
  private readonly runs = new IntervalIndex<Run>(millisecondsInDay, getTimeRange);
  private readonly routes = new IntervalIndex(LENGTH_BUCKET_M, getLengthRange);

  constructor(
    private readonly library: Library,
    private readonly logError: (error: unknown) => void,
  ) {
    const { runs, routes } = library.getContents();
    for (const run of runs) this.addRun(run);
    for (const route of routes) this.addRoute(route);
  }

  addRun(run: RunSummary): void {
    this.runs.addItem({ ...run, samples: [] });
  }

  addRoute(route: RouteRecord): void {
    this.routes.addItem(route);
  }

  /** Reads the samples of only those stored runs whose times overlap run's. */
  async findSameRuns(run: Run): Promise<RunSummary[]> {
    const range = getTimeRange(run);
    const candidates = [...new Set(this.runs.listCandidates(run))].filter(
      (stored) =>
        computeOverlap(getTimeRange(stored), range) > 0 && !this.library.isRunDeleted(stored.id),
    );
    const storedRuns = await Promise.all(candidates.map((stored) => this.loadSamples(stored)));
    return storedRuns.filter((stored) => isSameRun(stored, run));
  }

  /** The reverse direction is a different route. */
  findRouteId(route: RouteRecord): string | undefined {
    return this.routes.listCandidates(route).find((stored) => isSamePath(stored, route))?.id;
  }

  /** A run whose samples are unreadable is compared by its start and end. */
  private async loadSamples(run: Run): Promise<Run> {
    try {
      return await this.library.loadRun(run.id);
    } catch (error) {
      this.logError(error);
      return run;
    }
  }
}
