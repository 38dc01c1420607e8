import { convertPointToSeaLevel, convertRunToSeaLevel } from '../engine/geo/geoid';
import { getWallTime } from '../engine/history/wallTime';
import { hasPosition } from '../engine/samples/intervals';
import { getKeptRun } from '../engine/samples/keptSamples';
import type { FileService } from '../services/files/FileService';
import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';
import type { Sample } from '../types/sample';
import { createFileName } from './fileNames';
import { writeRouteGpx, writeRunGpx } from './formats/writeGpx';

/**
 * GPX has no point without a position. When a run goes on after its last one, that position is
 * repeated at the end with the run's totals.
 */
function listLocatedSamples({ samples, distanceM, movingMs }: Run): Sample[] {
  const locatedSamples = samples.filter(hasPosition);
  const last = locatedSamples.at(-1);
  if (!last || last.movingMs >= movingMs) return locatedSamples;
  const t = last.t + movingMs - last.movingMs;
  return [...locatedSamples, { ...last, t, distM: distanceM, movingMs, hr: null, cadence: null }];
}

/** Shares the kept part of storedRun under name. */
export async function shareRunGpx(files: FileService, storedRun: Run, name: string): Promise<void> {
  const run = convertRunToSeaLevel(getKeptRun(storedRun));
  const [date, time] = getWallTime(run).toISOString().split(/[T.]/);
  const fileName = createFileName(`${name} ${date} ${time.replaceAll(':', '')}`, 'gpx');
  const file = files.createOutputFile('gpx', fileName);
  writeRunGpx({ name, samples: listLocatedSamples(run) }, (text) => file.appendText(text));
  await file.openShareSheet();
}

/** Only its source run knows a route's altitude datum, so without that run it has no altitudes. */
function listSeaLevelPoints(
  { points, sourceRunId }: RouteRecord,
  sourceRun?: RunSummary,
): RouteRecord['points'] {
  if (sourceRunId && !sourceRun) return points.map((point) => ({ ...point, altM: null }));
  return sourceRun?.altitudeDatum === 'ellipsoid' ? points.map(convertPointToSeaLevel) : points;
}

export async function shareRouteGpx(
  files: FileService,
  route: RouteRecord,
  sourceRun?: RunSummary,
): Promise<void> {
  const file = files.createOutputFile('gpx', createFileName(route.name, 'gpx'));
  writeRouteGpx({ ...route, points: listSeaLevelPoints(route, sourceRun) }, (text) =>
    file.appendText(text),
  );
  await file.openShareSheet();
}
