import type { LiveRun } from '../../types/liveRun';

export type DisplayStatus =
  | 'paused'
  | 'autoPaused'
  | 'gpsLost'
  | 'gpsSearching'
  | 'raceResult'
  | 'incomplete'
  | 'wrongWay'
  | 'offCourse'
  | 'toStart'
  | 'newGround';

/** Returns the most urgent status, or null during normal recording. */
export function selectDisplayStatus({ metrics, guidance }: LiveRun): DisplayStatus | null {
  const { status, race } = metrics;
  if (status === 'paused') return status;
  // Without a signal an auto-pause cannot end, so the signal comes first.
  if (metrics.gpsState === 'lost') return 'gpsLost';
  if (metrics.position === null) return 'gpsSearching';
  // Stopping at the finish line triggers an auto-pause, which must not hide the result.
  if (race?.phase === 'complete' && race.isRaceTimeFinal) return 'raceResult';
  if (status === 'autoPaused') return status;
  if (guidance?.isWrongWay) return 'wrongWay';
  if (guidance?.returnVector) return 'offCourse';
  return !race || race.phase === 'racing' || race.phase === 'complete' ? null : race.phase;
}
