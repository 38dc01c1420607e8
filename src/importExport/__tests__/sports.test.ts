import { recordActivity } from '../../../dev/sampleFiles/createSampleFiles';
import { encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../../dev/synthetic/RunScript';
import {
  ACTIVITY_START_MS,
  GPX,
  recordLine,
  retimeSamples,
} from '../../../test/fixtures/import/importFixtures';
import { classifySport } from '../formats/sports';
import { readKinds, readRun } from './fileActions';

const SAMPLES = recordLine(400);
const FUTURE_GPX = GPX.replaceAll('2025-', '2045-');

test.each([
  ['Garmin Connect', '<type>trail_running</type>', 'run'],
  ['Garmin Connect', '<type>hiking</type>', 'run'],
  ['Garmin Connect', '<type>road_biking</type>', 'ride'],
  ['Garmin Connect', '<type>open_water_swimming</type>', 'swim'],
  ['Garmin Connect', '<type>resort_skiing</type>', 'otherSport'],
  ['Garmin Connect', '<name>Along the bike path</name>', 'run'],
  ['StravaGPX', '<type>9</type>', 'run'],
  ['StravaGPX', '<type>1</type>', 'ride'],
  ['Example Watch', '<type>1</type>', 'run'],
  ['Runkeeper', '<name>Cycling 6/1/25 9:00 am</name>', 'ride'],
])('a GPX from %s with %s gives %s', async (creator, element, expectedKind) => {
  const content = GPX.replace('Example Watch', creator).replace('<type>running</type>', element);
  expect(await readKinds(content)).toEqual([expectedKind]);
});

test.each([
  ['Other', 'run'],
  ['Biking', 'ride'],
])('the TCX sport %s gives %s', async (sport, expectedKind) => {
  expect(await readKinds(encodeTcx(SAMPLES, sport))).toEqual([expectedKind]);
});

test.each([
  ['generic', 'run'],
  ['soccer', 'otherSport'],
])('the FIT sport %s gives %s', async (sport, expectedKind) => {
  const fit = new FitBuilder().addSession(SAMPLES, sport);
  expect(await readKinds(fit.getBytes())).toEqual([expectedKind]);
});

test('a drive is rejected whatever its label', async () => {
  const samples = retimeSamples(recordLine(4000), 20);
  expect(await readKinds(encodeRunGpx(samples))).toEqual(['likelyRide']);
});

test.each([
  ['EBikeRide', 'ride'],
  ['Radfahrt', 'ride'],
  ['Radrunde', 'ride'],
  ['Vélo virtuel', 'ride'],
  ['Bicicleta', 'ride'],
  ['Course à pied', 'foot'],
  ['Corrida', 'foot'],
  ['Lauf', 'foot'],
  ['Running workout', 'foot'],
  ['RUNNING', 'foot'],
  ['Langlauf', 'otherSport'],
  ['Ski de randonnée', 'otherSport'],
  ['Weight Training', 'otherSport'],
  ['バーチャルライド', 'ride'],
  ['Course virtuelle', 'treadmill'],
  ['Virtual Run', 'treadmill'],
  ['treadmill_running', 'treadmill'],
  ['Kerékpározás', 'unknown'],
])('the label %s is the sport %s', (label, expectedSport) => {
  expect(classifySport(label)).toBe(expectedSport);
});

describe('an activity of unknown sport', () => {
  test.each([
    ['2:57', 'likelyRide', 177],
    ['3:03', 'run', 183],
  ])('at %s per km gives %s', async (_pace, expectedKind, paceSPerKm) => {
    const content = encodeTcx(retimeSamples(SAMPLES, 1000 / paceSPerKm), 'Other');
    expect(await readKinds(content)).toEqual([expectedKind]);
  });

  test('is a likely ride when it is slow only between three rides', async () => {
    const script = new RunScript();
    for (const startM of [0, 2000, 4000])
      script.moveTo(startM + 500, 0, 4).moveTo(startM + 2000, 0, 10);
    const { samples } = recordActivity(script, { startMs: ACTIVITY_START_MS });
    expect(await readKinds(encodeTcx(samples, 'Other'))).toEqual(['likelyRide']);
  });

  test('is judged without its drive home', async () => {
    const samples = recordLine(9000);
    const drive = retimeSamples(samples.slice(250), 11);
    const run = await readRun(encodeTcx([...samples.slice(0, 250), ...drive], 'Other'));
    expect(run.distanceM).toBeCloseTo(1000, -1);
  });
});

test('a labelled run can be faster than 3:00 per km', async () => {
  expect(await readKinds(encodeTcx(retimeSamples(SAMPLES, 6)))).toEqual(['run']);
});

test('an activity dated in the future is rejected with that cause', async () => {
  expect(await readKinds(FUTURE_GPX)).toEqual(['future']);
});

test.each([
  ['a likely ride', encodeTcx(retimeSamples(SAMPLES, 6), 'Other')],
  [
    'an activity that is one ride throughout',
    encodeTcx(retimeSamples(recordLine(2000), 9), 'Other'),
  ],
  ['a labelled ride', encodeTcx(SAMPLES, 'Biking')],
  ['a future activity', FUTURE_GPX],
])('isForced makes a run of %s', async (_description, content) => {
  expect(await readKinds(content, { isForced: true })).toEqual(['run']);
});
