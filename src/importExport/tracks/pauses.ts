import type { Interval } from '../IntervalIndex';
import type { TimedPoint, TimerEvent, Track } from '../Track';

/** The longest usual interval of smart recording. A segment that starts within it is a lap. */
const SMART_RECORDING_INTERVAL_MS = 10_000;
/** In a sparser file, a segment that starts within this many median intervals is a lap. */
const MAX_LAP_GAP_INTERVALS = 1.5;
/** A total time that exceeds the timer events' by more shows that the timer ran on. */
const TIMER_TOLERANCE_MS = 60_000;

function computeMaxLapGapMs(points: readonly TimedPoint[]): number {
  const gapsMs = points.slice(1).map((point, index) => point.t - points[index].t);
  const medianGapMs = gapsMs.sort((left, right) => left - right)[Math.floor(gapsMs.length / 2)];
  return Math.max(SMART_RECORDING_INTERVAL_MS, medianGapMs * MAX_LAP_GAP_INTERVALS);
}

function listSegmentPauses(points: readonly TimedPoint[]): Interval[] {
  const breaks: Interval[] = [];
  for (let index = 1; index < points.length; index += 1) {
    if (points[index].segmentIndex === points[index - 1].segmentIndex) continue;
    breaks.push({ start: points[index - 1].t, end: points[index].t });
  }
  if (breaks.length === 0) return [];
  const maxLapGapMs = computeMaxLapGapMs(points);
  return breaks.filter(({ start, end }) => end - start > maxLapGapMs);
}

function listTimerPauses(timerEvents: readonly TimerEvent[], startMs: number): Interval[] {
  const events = timerEvents
    .filter(({ t }) => t >= startMs)
    .sort((left, right) => left.t - right.t);
  const pauses: Interval[] = [];
  for (const { t, command } of events) {
    const lastPause = pauses.at(-1);
    if (lastPause?.end !== Infinity) {
      if (command === 'pause') pauses.push({ start: t, end: Infinity });
    } else if (command === 'resume') {
      lastPause.end = t;
    }
  }
  return pauses.filter(({ start, end }) => end > start);
}

/**
 * Returns the pauses in time order: the timer's, or without timer events the breaks between
 * segments. A pause that is never resumed ends at Infinity. points must not be empty.
 */
export function listPauses(
  points: readonly TimedPoint[],
  { timerEvents, totals }: Pick<Track, 'timerEvents' | 'totals'>,
): Interval[] {
  if (!timerEvents) return listSegmentPauses(points);
  const pauses = listTimerPauses(timerEvents, points[0].t);
  const resumedPauses = pauses.filter(({ end }) => end !== Infinity);
  const finalStopMs = pauses.at(resumedPauses.length)?.start ?? Infinity;
  const timerMs = resumedPauses.reduce(
    (rest, { start, end }) => rest - (end - start),
    finalStopMs - points[0].t,
  );
  const isStartEventMissing = totals && totals.durationMs > timerMs + TIMER_TOLERANCE_MS;
  return isStartEventMissing ? resumedPauses : pauses;
}
