import { millisecondsInMinute } from 'date-fns/constants';
import type { RunSummary } from '../../types/run';

export type RunStart = Pick<RunSummary, 'startedAt' | 'utcOffsetMinutes'>;

/** Returns a Date whose UTC fields are the wall time at which the run started. */
export function getWallTime({ startedAt, utcOffsetMinutes }: RunStart): Date {
  return new Date(Date.parse(startedAt) + utcOffsetMinutes * millisecondsInMinute);
}
