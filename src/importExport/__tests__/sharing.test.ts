import { FakeFileService } from '../../../dev/fakes/FakeFileService';
import { encodeRunGpx } from '../../../dev/sampleFiles/encodeXml';
import { generateEvents } from '../../../dev/synthetic/generateEvents';
import { createRunPlan, recordRun } from '../../../dev/synthetic/plans';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { ACTIVITY_START_MS, GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import { createTimestamp } from '../../utils/timestamps';
import { shareRouteGpx, shareRunGpx } from '../shareGpx';
import { expectTotals, readItems, readRun } from './fileActions';

const SAMPLES = recordLine(400);

function recordScript(script, { autoPause = true, ...signalOptions } = {}) {
  const plan = createRunPlan({ startedAt: createTimestamp(ACTIVITY_START_MS), autoPause });
  return recordRun(plan, generateEvents(script, { startMs: ACTIVITY_START_MS, ...signalOptions }));
}

async function shareRun(run, name = 'Canal') {
  const files = new FakeFileService();
  await shareRunGpx(files, run, name);
  return files.lastSharedFile;
}

test.each([
  ['<Tom & "Jo">', 'Pacegeist-Tom-Jo.gpx'],
  ["]]></name>&amp; $& it's", 'Pacegeist-name-amp-it-s.gpx'],
  ['../../Süd 50% 皇居', 'Pacegeist-Süd-50-皇居.gpx'],
  ['🐇', 'Pacegeist.gpx'],
])('the route name %s survives a round trip in %s', async (name, expectedFileName) => {
  const files = new FakeFileService();
  await shareRouteGpx(files, { name, points: SAMPLES });
  expect(files.lastSharedFile.name).toBe(expectedFileName);
  expect(await readItems(files.lastSharedFile.content)).toMatchObject([{ route: { name } }]);
});

test('a run keeps its name and readings in a round trip', async () => {
  const { content } = await shareRun(await readRun(GPX), '<Tom & "Jo">');
  expect(await readRun(content)).toMatchObject({
    name: '<Tom & "Jo">',
    avgHr: 150,
    avgCadence: 170,
  });
});

describe.each([true, false])('with autoPause %s, a shared run keeps its totals', (autoPause) => {
  const stopScript = new RunScript().moveTo(1200, 0).standStill(660).moveTo(2400, 0);
  const rideScript = new RunScript().moveTo(1200, 0).moveTo(4000, 0, 11).moveTo(4800, 0);
  const noisyRun = recordScript(stopScript, { noiseM: 2 });

  test.each([
    ['with an auto-paused stop', noisyRun],
    ['with a stop that was timed', recordScript(stopScript, { autoPause: false })],
    [
      'with a late first fix',
      recordScript(stopScript, { overrideFix: (elapsedS) => (elapsedS < 20 ? null : {}) }),
    ],
    ['with a ride left out', recordScript(rideScript)],
    ['with time after its last sample', { ...noisyRun, movingMs: noisyRun.movingMs + 4000 }],
  ])('%s', async (_description, run) => {
    const { distanceM, movingMs } = run;
    const { content } = await shareRun(run);
    expect(await readRun(content, { autoPause })).toMatchObject({ distanceM, movingMs });
  });
});

test('a shared run whose totals were edited is timed from its positions', async () => {
  const { content } = await shareRun(recordScript(new RunScript().moveTo(400, 0)));
  expectTotals(
    await readRun(content.replace('>50000</pg:movingMs>', '>9</pg:movingMs>')),
    400,
    100,
  );
});

test('the trimmed end of a run is not shared', async () => {
  const run = recordScript(new RunScript().moveTo(400, 0));
  const trim = { startMs: ACTIVITY_START_MS, endMs: ACTIVITY_START_MS + 50_000 };
  const { content } = await shareRun({ ...run, trim, distanceM: 200, movingMs: 50_000 });
  expect(content.match(/<trkpt/g)).toHaveLength(51);
});

test('the file name of a run has its start time, so that two runs of one day differ', async () => {
  const { name } = await shareRun({ ...(await readRun(GPX)), utcOffsetMinutes: 120 });
  expect(name).toBe('Pacegeist-Canal-2025-06-01-090000.gpx');
});

test('a control character in a name is left out, because XML cannot hold it', () => {
  expect(encodeRunGpx(SAMPLES, 'Park\u0007')).toContain('<name>Park</name>');
});

test.each([
  ['is above sea level', { altitudeDatum: 'seaLevel' }, '35'],
  ['has ellipsoidal altitudes', { altitudeDatum: 'ellipsoid' }, '-5.4'],
  ['was deleted', undefined, undefined],
])(
  'a route whose source run %s is shared with no false altitude',
  async (_description, sourceRun, expectedAltitude) => {
    const files = new FakeFileService();
    await shareRouteGpx(files, { name: 'Canal', points: SAMPLES, sourceRunId: 'run-1' }, sourceRun);
    expect(/<ele>(.*?)</.exec(files.lastSharedFile.content)?.[1]).toBe(expectedAltitude);
  },
);
