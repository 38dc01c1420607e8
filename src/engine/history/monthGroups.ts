import { monthsInYear } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';
import { getWallTime } from './wallTime';

export interface MonthGroup {
  year: number;
  /** Months since January of year 0. */
  monthIndex: number;
  /** Never empty. */
  runs: RunSummary[];
  distanceM: number;
  movingMs: number;
}

export interface YearTotal {
  year: number;
  runCount: number;
  distanceM: number;
}

/** Groups runs by their own local date, newest month first, and keeps their order within a month. */
export function groupRunsByMonth(runs: readonly RunSummary[]): MonthGroup[] {
  const groups = new Map<number, MonthGroup>();
  for (const run of runs) {
    const wallTime = getWallTime(run);
    const year = wallTime.getUTCFullYear();
    const monthIndex = year * monthsInYear + wallTime.getUTCMonth();
    const group = groups.get(monthIndex) ?? {
      year,
      monthIndex,
      runs: [],
      distanceM: 0,
      movingMs: 0,
    };
    groups.set(monthIndex, group);
    group.runs.push(run);
    group.distanceM += run.distanceM;
    group.movingMs += run.movingMs;
  }
  return [...groups.values()].sort((left, right) => right.monthIndex - left.monthIndex);
}

/** Keeps the order of months. */
export function computeYearTotals(months: readonly MonthGroup[]): YearTotal[] {
  const totals = new Map<number, YearTotal>();
  for (const { year, runs, distanceM } of months) {
    const total = totals.get(year) ?? { year, runCount: 0, distanceM: 0 };
    totals.set(year, total);
    total.runCount += runs.length;
    total.distanceM += distanceM;
  }
  return [...totals.values()];
}
