import type { RunMetrics } from '../../types/liveRun';

export type DisplayStatus =
  'paused' | 'autoPaused' | 'gpsLost' | 'gpsSearching' | 'toStart' | 'offCourse' | 'raceResult';

/** Returns the most urgent status, or null during normal recording. */
export function selectDisplayStatus(metrics: RunMetrics): DisplayStatus | null {
  const { status, race } = metrics;
  if (status === 'paused') return status;
  // Without a signal an auto-pause cannot end, so the signal comes first.
  if (metrics.gpsState === 'lost') return 'gpsLost';
  if (metrics.position === null) return 'gpsSearching';
  // Stopping at the finish line triggers an auto-pause, which must not hide the result.
  if (race?.isRaceTimeFinal) return 'raceResult';
  if (status === 'autoPaused') return status;
  if (race?.phase === 'toStart') return 'toStart';
  return race?.isOffCourse ? 'offCourse' : null;
}
