import type { RunSummary } from '../../types/run';
import { listRunsUntilToday, type CalendarContext } from './calendar';

const TREND_RUN_COUNT = 20;
/** The pace of a shorter run says little, and would stretch the chart's axis. */
const MIN_TREND_DISTANCE_M = 200;

interface PaceTrendPoint {
  run: RunSummary;
  paceSPerKm: number;
}

/** Expects runs newest first, and returns the average paces of the latest ones, oldest first. */
export function computePaceTrend(
  runs: readonly RunSummary[],
  calendar: CalendarContext,
): PaceTrendPoint[] {
  return listRunsUntilToday(runs, calendar)
    .filter((run) => run.distanceM >= MIN_TREND_DISTANCE_M)
    .slice(0, TREND_RUN_COUNT)
    .map((run) => ({ run, paceSPerKm: run.movingMs / run.distanceM }))
    .reverse();
}
