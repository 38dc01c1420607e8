import { recordActivity } from '../../../dev/sampleFiles/createSampleFiles';
import { encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../../dev/synthetic/RunScript';
import {
  ACTIVITY_START_MS,
  GPX,
  recordLine,
  TCX,
} from '../../../test/fixtures/import/importFixtures';
import { getUtcOffsetMinutes } from '../../utils/timestamps';
import { expectTotals, readItems, readKinds, readRun } from './fileActions';

const DAY_S = 86_400;
/** 400 m in 100 s, with one sample per second. */
const SAMPLES = recordLine(400);

describe('pauses', () => {
  const scriptWithStop = new RunScript().moveTo(200, 0).standStill(60).moveTo(400, 0);
  const samplesWithStop = recordActivity(scriptWithStop, { startMs: ACTIVITY_START_MS }).samples;

  test.each([5000, 25_000])('a lap is not a pause with points every %d ms', async (intervalMs) => {
    const tcx = encodeTcx(recordLine(400, { intervalMs }));
    const content = tcx.replaceAll('</Trackpoint>', '$&</Track></Lap><Lap><Track>');
    expectTotals(await readRun(content), 400, 100);
  });

  test('a gap without movement inside a segment is a stop', async () => {
    expectTotals(await readRun(encodeRunGpx(samplesWithStop.toSpliced(51, 59))), 400, 100);
  });

  test('sparse points keep their time and distance', async () => {
    expectTotals(await readRun(encodeRunGpx(recordLine(400, { intervalMs: 25_000 }))), 400, 100);
  });

  test.each([
    [true, 102],
    [false, 160],
  ])('with autoPause %s, a recorded stop of 60 s leaves about %d s', async (autoPause, movingS) => {
    const { movingMs } = await readRun(encodeRunGpx(samplesWithStop), { autoPause });
    expect(movingMs / 1000).toBeCloseTo(movingS, -1);
  });

  test('a slow hike after a stop keeps its distance', async () => {
    const script = new RunScript().standStill(20).moveTo(80, 0, 0.8);
    const { samples } = recordActivity(script, { startMs: ACTIVITY_START_MS });
    expect((await readRun(encodeRunGpx(samples))).distanceM).toBeCloseTo(80, -1);
  });

  test('FIT timer events exclude the time and distance between them', async () => {
    const fit = new FitBuilder()
      .addSession(SAMPLES)
      .addTimerEvent(SAMPLES[20].t, 'stopAll')
      .addTimerEvent(SAMPLES[45].t, 'start');
    expectTotals(await readRun(fit.getBytes()), 300, 75);
  });

  test('a FIT timer that stops and starts within one second keeps running', async () => {
    const fit = new FitBuilder()
      .addSession(SAMPLES)
      .addTimerEvent(SAMPLES[20].t, 'stopAll')
      .addTimerEvent(SAMPLES[20].t, 'start');
    expectTotals(await readRun(fit.getBytes()), 400, 100);
  });
});

describe('sensor readings', () => {
  test.each([0, 255])('%d is no reading', async (value) => {
    const run = await readRun(GPX.replace(/>(150|85)</g, `>${value}<`));
    expect(run).toMatchObject({ avgHr: null, maxHr: null, avgCadence: null });
  });

  test('a cadence that already counts both legs is not doubled', async () => {
    expect(await readRun(GPX.replaceAll('>85<', '>170<'))).toMatchObject({ avgCadence: 170 });
  });

  test('the reading after a 70 s gap counts for only 30 s', async () => {
    const samples = [...SAMPLES.slice(0, 31), { ...SAMPLES[100], hr: 90 }];
    expect(await readRun(encodeRunGpx(samples))).toMatchObject({ avgHr: 120 });
  });

  test('readings in points of their own go to the next fix', async () => {
    const pattern = /(<Time>.*<\/Time>)([^]*?)(<HeartRateBpm>)/g;
    const run = await readRun(TCX.replace(pattern, '$1$2</Trackpoint><Trackpoint>$1$3'));
    expect(run).toMatchObject({ avgHr: 150, avgCadence: 170, movingMs: 70_000 });
  });
});

test.each([
  [-240, -240],
  [0, getUtcOffsetMinutes(ACTIVITY_START_MS)],
  [-16_000_000, getUtcOffsetMinutes(ACTIVITY_START_MS)],
])('a FIT offset of %d minutes gives utcOffsetMinutes %d', async (offset, utcOffsetMinutes) => {
  const fit = new FitBuilder().addSession(SAMPLES).addActivity(ACTIVITY_START_MS, offset);
  expect(await readRun(fit.getBytes())).toMatchObject({ utcOffsetMinutes });
});

test('an activity below MIN_RUN_DISTANCE_M is rejected', async () => {
  expect(await readKinds(encodeRunGpx(recordLine(48)))).toEqual(['runTooShort']);
});

describe('several activities in one file', () => {
  test('a triathlon gives only its run', async () => {
    const fit = new FitBuilder()
      .addSession(SAMPLES, 'swimming')
      .addSession(recordLine(400, { delayS: 101 }), 'cycling')
      .addSession(recordLine(240, { delayS: 202 }));
    const [swim, ride, { run }] = await readItems(fit.getBytes());
    expect([swim.errorCode, ride.errorCode]).toEqual(['swim', 'ride']);
    expectTotals(run, 240, 60);
  });

  test.each([
    ['trk', GPX],
    ['Activity', TCX],
  ])('each <%s> is a run', async (name, xml) => {
    const content = xml.replace(
      new RegExp(`<${name}\\b[^]*</${name}>`),
      (element) => element + element.replaceAll('T07', 'T09'),
    );
    expect(await readKinds(content)).toEqual(['run', 'run']);
  });

  test('a session that is written twice is one run', async () => {
    const fit = new FitBuilder()
      .addSession(SAMPLES.slice(0, 2), 'running', { distanceM: 400 })
      .addSession(SAMPLES);
    expect(await readKinds(fit.getBytes())).toEqual(['run']);
  });

  test('a track that spans two days is two runs', async () => {
    const content = encodeRunGpx([...SAMPLES, ...recordLine(400, { delayS: DAY_S })]);
    expect(await readKinds(content)).toEqual(['run', 'run']);
  });
});
