import type { RunSummary } from '../../types/run';
import type { CalendarContext } from './calendar';
import { computePaceTrend as computeTrend } from './paceTrend';
import { computePeriodTotals } from './periodTotals';

/** @deprecated Use computePeriodTotals. */
export function computeWeekTotals(
  runs: readonly RunSummary[],
  calendar: CalendarContext,
): ReturnType<typeof computePeriodTotals> {
  return computePeriodTotals(runs, 'week', calendar);
}

/** @deprecated Use computePaceTrend of paceTrend.ts. */
export function computePaceTrend(runs: readonly RunSummary[]): ReturnType<typeof computeTrend> {
  return computeTrend(runs, { nowMs: Infinity, utcOffsetMinutes: 0, firstWeekday: 0 });
}
