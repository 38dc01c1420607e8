import { addHours, startOfDay, subDays } from 'date-fns';
import { gzipSync } from 'fflate';
import type { Run } from '../../src/types/run';
import { createTimestamp } from '../../src/utils/timestamps';
import type { MemoryFile } from '../fakes/FakeFileService';
import { type CoursePath, createFigureEight, createLoop } from '../synthetic/courses';
import { generateEvents, type SignalOptions } from '../synthetic/generateEvents';
import { createRunPlan, recordRun } from '../synthetic/plans';
import { RunScript } from '../synthetic/RunScript';
import { createStravaExport } from './createZip';
import { encodeCourseGpx, encodeRunGpx, encodeTcx } from './encodeXml';
import { FitBuilder } from './FitBuilder';

const SENSOR_READINGS = { hr: 150, cadence: 170 };
/** Earlier than the runs of the sample history, which would make these duplicates. */
const START_HOUR = 4;

/** Records script as another device would, with a heart rate and a cadence. */
export function recordActivity(
  script: RunScript,
  options: SignalOptions & { startMs: number },
): Run {
  const events = generateEvents(script, { overrideFix: () => SENSOR_READINGS, ...options });
  return recordRun(createRunPlan({ startedAt: createTimestamp(options.startMs) }), events);
}

/** A selection with every kind of result. */
export function createSampleFiles(nowMs: number): MemoryFile[] {
  function recordSamples(path: CoursePath, daysAgo: number, speedMps: number): Run['samples'] {
    const startMs = addHours(startOfDay(subDays(nowMs, daysAgo)), START_HOUR).getTime();
    const script = new RunScript().followPath(path, speedMps);
    return recordActivity(script, { startMs, noiseM: 1, seed: daysAgo }).samples;
  }

  const parkRun = recordSamples(createLoop(700, 400), 9, 3.4);
  const lakeRun = recordSamples(createFigureEight(250), 5, 3.6);
  const commute = recordSamples(createLoop(900, 300), 3, 5);
  const parkGpx = encodeRunGpx(parkRun, 'Morning Run');
  const lakeFit = new FitBuilder().addSession(lakeRun).getBytes();
  const stravaExport = createStravaExport([
    { name: 'Morning Run', type: 'Run', extension: 'gpx', content: parkGpx },
    { name: 'Lake Tempo', type: 'Run', extension: 'fit.gz', content: gzipSync(lakeFit) },
    { name: 'Commute', type: 'Ride', extension: 'tcx', content: encodeTcx(commute) },
  ]);
  return [
    { name: 'Half_Downloaded.gpx', content: parkGpx.slice(0, parkGpx.length / 2) },
    { name: 'export_4711.zip', content: stravaExport },
    { name: 'activity_4711.tcx', content: encodeTcx(lakeRun) },
    { name: 'Two_Lakes.gpx', content: encodeCourseGpx(lakeRun, 'Two Lakes') },
    {
      name: 'Track_17.tcx',
      content: encodeTcx(recordSamples(createLoop(800, 500), 2, 5.8), 'Other'),
    },
  ];
}
