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
import { readItems, readKinds, readRun } from './fileActions';

const DAY_S = 86_400;
/** 400 m in 100 s, with one sample per second. */
const SAMPLES = recordLine(400);

function expectTotals(run, distanceM, movingS) {
  expect([Math.round(run.distanceM), run.movingMs / 1000]).toEqual([distanceM, movingS]);
}

describe('pauses', () => {
  const scriptWithStop = new RunScript().moveTo(200, 0).standStill(60).moveTo(400, 0);
  const samplesWithStop = recordActivity(scriptWithStop, { startMs: ACTIVITY_START_MS }).samples;

  test.each([5000, 25_000])('a lap is not a pause with points every %d ms', async (intervalMs) => {
    const tcx = encodeTcx(recordLine(400, { intervalMs }));
    const content = tcx.replaceAll('</Trackpoint>', '$&</Track></Lap><Lap><Track>');
    expectTotals(await readRun(content), 400, 100);
  });

  test('a gap without movement inside a segment is a pause', async () => {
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

  test('a slow hike is not auto-paused', async () => {
    const script = new RunScript().standStill(20).moveTo(80, 0, 0.8);
    const { samples } = recordActivity(script, { startMs: ACTIVITY_START_MS });
    expect(await readRun(encodeRunGpx(samples))).toMatchObject({ movingMs: 120_000 });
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
  test('0 is no reading', async () => {
    const run = await readRun(GPX.replace(/>(150|85)</g, '>0<'));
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

describe('sports', () => {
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
    const samples = SAMPLES.map((sample, index) => ({ ...sample, t: SAMPLES[0].t + index * 200 }));
    expect(await readKinds(encodeRunGpx(samples))).toEqual(['tooFast']);
  });
});

test('a FIT without a session is one run', async () => {
  expectTotals(await readRun(new FitBuilder().addRecords(SAMPLES).getBytes()), 400, 100);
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

  test('a track that spans two days is two runs', async () => {
    const content = encodeRunGpx([...SAMPLES, ...recordLine(400, { delayS: DAY_S })]);
    expect(await readKinds(content)).toEqual(['run', 'run']);
  });
});

describe('courses', () => {
  const untimedGpx = GPX.replace(/<time>.*<\/time>/g, '');
  const rteGpx = GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');

  test.each([
    ['a track without times', untimedGpx],
    ['a cycling track without times', untimedGpx.replace('running', 'cycling')],
    ['a track with one time on every point', GPX.replace(/T07:.*Z/g, 'T07:00:00Z')],
    ['a <rte>', rteGpx],
    ['a TCX course', TCX.replace(/Activity\b/g, 'Course').replaceAll('Notes', 'Name')],
  ])('%s becomes a route', async (_description, content) => {
    const route = { name: 'Tiergarten Süd', lengthM: 250.2, sourceRunId: null };
    expect(await readItems(content)).toMatchObject([{ kind: 'route', route }]);
  });

  test('a FIT course without a name takes the name of its file', async () => {
    const content = new FitBuilder('course').addRecords(SAMPLES).getBytes();
    const items = await readItems(content, { name: 'Lake 4.5.FIT.gz' });
    expect(items).toMatchObject([{ route: { name: 'Lake 4.5', lengthM: 400 } }]);
  });

  test.each([
    ['GPX track', 'route', encodeRunGpx],
    ['TCX activity', 'run', encodeTcx],
  ])(
    'a %s with times computed from one speed is a %s',
    async (_format, expectedKind, encodePoints) => {
      const points = [0, 3, 20, 22, 45, 50, 90, 100].map((index) => ({
        ...SAMPLES[index],
        t: ACTIVITY_START_MS + index * 1437,
        hr: null,
        cadence: null,
      }));
      expect(await readKinds(encodePoints(points))).toEqual([expectedKind]);
    },
  );

  test('a <rte> beside a <trk> is ignored', async () => {
    const [rte] = /<rte>[^]*<\/rte>/.exec(rteGpx);
    expect(await readKinds(GPX.replace('<trk>', `${rte}<trk>`))).toEqual(['run']);
  });

  test('a course below 200 m is rejected', async () => {
    const content = new FitBuilder('course').addRecords(recordLine(190)).getBytes();
    expect(await readKinds(content)).toEqual(['routeTooShort']);
  });

  test('a long name is cut to 40 code points', async () => {
    const [{ route }] = await readItems(untimedGpx.replace('Tiergarten Süd', '🐇'.repeat(50)));
    expect(route.name).toBe('🐇'.repeat(40));
  });
});
