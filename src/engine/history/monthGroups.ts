import { monthsInYear } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';
import { getWallTime } from './wallTime';

export interface MonthGroup {
  /** Months since January of year 0. */
  monthIndex: number;
  /** Never empty. */
  runs: RunSummary[];
  distanceM: number;
  movingMs: number;
}

/** Groups runs by their own local date, newest month first, and keeps their order within a month. */
export function groupRunsByMonth(runs: readonly RunSummary[]): MonthGroup[] {
  const groups = new Map<number, MonthGroup>();
  for (const run of runs) {
    const wallTime = getWallTime(run);
    const monthIndex = wallTime.getUTCFullYear() * monthsInYear + wallTime.getUTCMonth();
    const group = groups.get(monthIndex) ?? { monthIndex, runs: [], distanceM: 0, movingMs: 0 };
    groups.set(monthIndex, group);
    group.runs.push(run);
    group.distanceM += run.distanceM;
    group.movingMs += run.movingMs;
  }
  return [...groups.values()].sort((left, right) => right.monthIndex - left.monthIndex);
}
