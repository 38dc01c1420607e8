import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';
import { MAX_NAME_LENGTH, normalizeName } from '../utils/names';
import type { FileErrorCode } from './FileError';

/** The rejections that the runner can override, since they rest on a label, a pace or a clock. */
export const OVERRIDABLE_CODES: readonly FileErrorCode[] = [
  'likelyRide',
  'future',
  'ride',
  'otherSport',
];

/** Enough for the runner to recognize a run that is not stored. */
export type RunPreview = Pick<
  RunSummary,
  'startedAt' | 'utcOffsetMinutes' | 'distanceM' | 'movingMs'
>;

export interface Rejection {
  errorCode: FileErrorCode;
  name?: string | null;
  preview?: RunPreview;
}

/** What one activity or course of a file becomes. */
export type ImportItem =
  | { kind: 'run'; run: Run; isPartial: boolean }
  | { kind: 'route'; route: RouteRecord; isPartial: boolean }
  | ({ kind: 'rejected' } & Rejection);

export interface ConversionOptions {
  createId: () => string;
  nowMs: number;
  /** The runner's setting, so that an imported ghost is timed like the run that races it. */
  autoPause: boolean;
  /** Rejects nothing with one of OVERRIDABLE_CODES. */
  isForced: boolean;
}

export interface ConversionContext extends ConversionOptions {
  fileName: string;
  yieldControl: () => Promise<void>;
}

export function createPreview({
  startedAt,
  utcOffsetMinutes,
  distanceM,
  movingMs,
}: RunPreview): RunPreview {
  return { startedAt, utcOffsetMinutes, distanceM, movingMs };
}

export function shortenName(text: string): string | null {
  return [...normalizeName(text)].slice(0, MAX_NAME_LENGTH).join('').trim() || null;
}
