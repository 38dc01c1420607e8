import { millisecondsInHour } from 'date-fns/constants';
import { simplifyRoute } from '../engine/race/routeGeometry';
import { computeSpeedMps, MAX_SPEED_MPS } from '../engine/samples/speed';
import { t } from '../i18n';
import type { RouteRecord } from '../types/route';
import type { Run } from '../types/run';
import { MAX_NAME_LENGTH, normalizeName } from '../utils/names';
import { createTimestamp } from '../utils/timestamps';
import type { FileErrorCode } from './FileError';
import { removeExtension } from './fileNames';
import { inferTimerEvents } from './inferTimerEvents';
import { isCourse } from './isCourse';
import { MIN_RUN_DISTANCE_M } from './limits';
import { replayActivity } from './replayActivity';
import { hasTime, type TimedPoint, type Track } from './Track';
import { ASSUMED_ACCURACY_M, listFixes, type TrackFix } from './trackFixes';

/** A longer gap separates the days of a continuous log, or isolates a point with a wrong date. */
const MAX_PAUSE_MS = 12 * millisecondsInHour;
/** A slower walk is often too slow to end an auto-pause, which would cut real distance from it. */
const MIN_AUTO_PAUSE_SPEED_MPS = 1.5;

export type ImportItem =
  | { kind: 'run'; run: Run }
  | { kind: 'route'; route: RouteRecord }
  | { kind: 'rejected'; errorCode: FileErrorCode };

export interface ConversionOptions {
  createId: () => string;
  nowMs: number;
  /** The runner's setting, so that an imported ghost is timed like the run that races it. */
  autoPause: boolean;
}

interface ConversionContext extends ConversionOptions {
  fileName: string;
  yieldControl: () => Promise<void>;
}

function rejectItem(errorCode: FileErrorCode): ImportItem {
  return { kind: 'rejected', errorCode };
}

function shortenName(text: string): string | null {
  return [...normalizeName(text)].slice(0, MAX_NAME_LENGTH).join('').trim() || null;
}

function convertCourse(track: Track, context: ConversionContext): ImportItem {
  const points = track.points.flatMap(({ position, altM }) =>
    position ? [{ ...position, altM, t: 0, accuracyM: ASSUMED_ACCURACY_M }] : [],
  );
  if (points.length === 0) return rejectItem('noPositions');
  const geometry = simplifyRoute(points);
  if (!geometry) return rejectItem('routeTooShort');
  const name = shortenName(track.name) ?? shortenName(removeExtension(context.fileName));
  const createdAt = createTimestamp(context.nowMs);
  const route = {
    id: context.createId(),
    name: name ?? t('app.defaultRouteName'),
    ...geometry,
    createdAt,
    sourceRunId: null,
    updatedAt: createdAt,
  };
  return { kind: 'route', route };
}

function splitAtLongGaps(track: Track): TimedPoint[][] {
  const points = track.points.filter(hasTime).sort((left, right) => left.t - right.t);
  const parts: TimedPoint[][] = [[]];
  points.forEach((point, index) => {
    if (index > 0 && point.t - points[index - 1].t > MAX_PAUSE_MS) parts.push([]);
    parts[parts.length - 1].push(point);
  });
  return parts;
}

function isMostlyFasterThan(fixes: readonly TrackFix[], speedMps: number): boolean {
  const fastSteps = fixes
    .slice(1)
    .filter((fix, index) => computeSpeedMps(fixes[index], fix) > speedMps);
  return fastSteps.length > fixes.length / 2;
}

async function convertActivity(
  track: Track,
  points: readonly TimedPoint[],
  { createId, autoPause, yieldControl }: ConversionContext,
): Promise<ImportItem> {
  const fixes = listFixes(points);
  if (fixes.length === 0) return rejectItem('noPositions');
  // The engine would drop most fixes of a drive or a flight, and leave a meaningless run.
  if (isMostlyFasterThan(fixes, MAX_SPEED_MPS)) return rejectItem('tooFast');
  const activity = {
    runId: createId(),
    autoPause: autoPause && isMostlyFasterThan(fixes, MIN_AUTO_PAUSE_SPEED_MPS),
    fixes,
    timerEvents: track.timerEvents ?? inferTimerEvents(points),
    fileOffsetMinutes: track.utcOffsetMinutes,
  };
  const run = await replayActivity(activity, yieldControl);
  if (run.distanceM < MIN_RUN_DISTANCE_M) return rejectItem('runTooShort');
  return { kind: 'run', run: { ...run, name: shortenName(track.name) } };
}

/** Turns a course into a route, and a recorded activity into one run or several. */
export async function convertTrack(
  track: Track,
  context: ConversionContext,
): Promise<ImportItem[]> {
  if (isCourse(track)) return [convertCourse(track, context)];
  if (track.sport !== 'foot' && track.sport !== 'unknown') return [rejectItem(track.sport)];
  const items: ImportItem[] = [];
  for (const points of splitAtLongGaps(track)) {
    items.push(await convertActivity(track, points, context));
  }
  return items;
}
