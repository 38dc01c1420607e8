import { createStravaExport, createZip } from '../../../dev/sampleFiles/createZip';
import { encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { GPX, recordLine, retimeSamples } from '../../../test/fixtures/import/importFixtures';
import { HealthListReader } from '../archive/HealthListReader';
import { expectTotals, readKinds, readRun } from './fileActions';

const SAMPLES = recordLine(1000);

describe('Strava', () => {
  const HEADER =
    'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Beschreibung,Verstrichene Zeit,Distanz,Dateiname,Distanz';

  function createExport(row, contentsByPath = {}) {
    return createZip({
      'export/activities.csv': `\ufeff${HEADER}\r\n${row}\r\n`,
      ...contentsByPath,
    });
  }

  test.each([
    ['Running', 'Ride', 'ride'],
    ['Biking', 'Run', 'run'],
    ['Running', 'Radfahrt', 'ride'],
    ['Running', 'Kerékpározás', 'likelyRide'],
    ['Biking', 'Kerékpározás', 'ride'],
  ])('a fast %s file that is listed as %s gives %s', async (fileSport, type, expectedKind) => {
    const content = encodeTcx(retimeSamples(SAMPLES, 6), fileSport);
    const zip = createStravaExport([{ name: 'Commute', type, extension: 'tcx', content }]);
    expect(await readKinds(zip)).toEqual([expectedKind]);
  });

  test('a run takes its name from a list in another language', async () => {
    const row = '1,,"Läufchen, ""locker""",Lauf,"Zwei\nZeilen",70,"0,23",activities/1.gpx.gz,233.5';
    const run = await readRun(createExport(row, { 'export/activities/1.gpx': GPX }));
    expect(run.name).toBe('Läufchen, "locker"');
  });

  test.each([
    'Sep 1, 2025, 7:30:00\u202fPM',
    '1 Sept 2025, 19:30:00',
    '01.09.2025, 19:30:00',
    '1 September 2025, 7:30:00 pm',
    '1 sept. 2025, 19:30:00',
    '1 de set. de 2025 19:30:00',
    '1 сент. 2025 г., 19:30:00',
    '2025年9月1日 下午7:30:00',
  ])('a run that was typed in for %s is an indoor run', async (date) => {
    expect(await readRun(createExport(`1,"${date}",Gym,Run,,1800,5.00,,5000.0`))).toMatchObject({
      startedAt: '2025-09-01T19:30:00.000Z',
      distanceM: 5000,
      movingMs: 1_800_000,
      isIndoor: true,
    });
  });

  test.each([
    ['only heart rates', encodeTcx(SAMPLES).replace(/<Position>.*<\/Position>/g, ''), 150],
    ['no points', '<gpx><trk><trkseg/></trk></gpx>', null],
    ['no content', '', null],
  ])('a run whose file has %s takes the listed distance', async (_description, content, avgHr) => {
    const row = '1,"01.06.2025, 07:00:00",Gym,Run,,250,1,activities/1.gpx,990';
    const run = await readRun(createExport(row, { 'export/activities/1.gpx': content }));
    expect(run).toMatchObject({ distanceM: 990, movingMs: 250_000, isIndoor: true, avgHr });
  });

  test('a recording is not scaled to its cropped distance', async () => {
    const row = '1,"01.06.2025, 07:00:00",Park,Run,,200,1,activities/1.gpx,800';
    expectTotals(
      await readRun(createExport(row, { 'export/activities/1.gpx': encodeRunGpx(SAMPLES) })),
      1000,
      250,
    );
  });

  test('a typed run with an ambiguous date is skipped with that cause', async () => {
    const row = '1,"05/01/2026, 07:12:34",Footing,Course à pied,,1800,5,,5000.0';
    expect(await readKinds(createExport(row))).toEqual(['invalidListRow']);
  });
});

describe('Runkeeper', () => {
  const HEADER = 'Activity Id,Date,Type,Route Name,Distance (mi),Duration,Notes,GPX File';

  function createExport(row, contentsByPath = {}) {
    return createZip({ 'cardioActivities.csv': `${HEADER}\n${row}\n`, ...contentsByPath });
  }

  test('a run without a file is an indoor run', async () => {
    const run = await readRun(createExport('a1,2025-04-11 09:23:52,Running,,8.00,1:05:30,,'));
    expect(run).toMatchObject({ distanceM: 12_874.75, movingMs: 3_930_000, isIndoor: true });
  });

  test('a list that a spreadsheet saved gives the same run', async () => {
    const csv = `sep=;\r\n${HEADER.replaceAll(',', '; ')}\na1; 2025-04-11 09:23:52; Running;; 2,5; 20:00;;\r\n`;
    const run = await readRun(createZip({ 'cardioActivities.csv': csv }));
    expectTotals(run, 4023, 1200);
  });

  test('a row with an unreadable distance is skipped with that cause', async () => {
    const zip = createExport('a1,2025-04-11 09:23:52,Running,,n/a,20:00,,');
    expect(await readKinds(zip)).toEqual(['invalidListRow']);
  });

  test('a list without its columns is reported, and the files are imported', async () => {
    const zip = createZip({ 'cardioActivities.csv': 'Date,Type,Notes', '1.gpx': GPX });
    expect(await readKinds(zip)).toEqual(['invalidList', 'run']);
  });

  test('the list gives a file its distance', async () => {
    const zip = createExport('a1,2025-06-01 09:00:00,Running,,0.65,4:10,,1.gpx', {
      '1.gpx': encodeRunGpx(SAMPLES),
    });
    expectTotals(await readRun(zip), 1046, 250);
  });

  test('the list gives a file its sport', async () => {
    const zip = createExport('a1,2025-06-01 09:00:00,Boxing,,0.15,1:10,,1.gpx', { '1.gpx': GPX });
    expect(await readKinds(zip)).toEqual(['otherSport']);
  });
});

describe('Apple Health', () => {
  const ROUTE =
    '<WorkoutRoute><FileReference path="/workout-routes/route_7.04am.gpx"/></WorkoutRoute>';
  const DISTANCE =
    '<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="1.03" unit="km"/>';

  function formatWorkout(sport, children, durationS = 250) {
    return `<Workout workoutActivityType="HKWorkoutActivityType${sport}" duration="${durationS / 60}"
      durationUnit="min" startDate="2025-06-01 09:00:00 +0200">${children}</Workout>`;
  }

  function createExport(workouts, contentsByPath = {}) {
    const route = { 'apple_health_export/workout-routes/route_7.04am.gpx': encodeRunGpx(SAMPLES) };
    return createZip({
      ...(workouts.includes(ROUTE) && route),
      ...contentsByPath,
      'apple_health_export/Exportación.xml': `<?xml version="1.0"?>
        <!DOCTYPE HealthData [<!ELEMENT Workout ANY>]>
        <HealthData><Record value="7"/>${workouts}</HealthData>`,
    });
  }

  test('a route takes the distance of its workout', async () => {
    expectTotals(
      await readRun(createExport(formatWorkout('Running', DISTANCE + ROUTE))),
      1030,
      250,
    );
  });

  test('a route takes the pauses of its workout', async () => {
    const events = `<WorkoutEvent type="HKWorkoutEventTypePause" date="2025-06-01 09:01:00 +0200"/>
      <WorkoutEvent type="HKWorkoutEventTypeResume" date="2025-06-01 09:01:30 +0200"/>`;
    expectTotals(
      await readRun(createExport(formatWorkout('Running', events + ROUTE, 220))),
      880,
      220,
    );
  });

  test('the two routes of a workout are one run', async () => {
    const routes = ROUTE + ROUTE.replace('7.04', '7.08');
    const zip = createExport(formatWorkout('Running', routes, 500), {
      'apple_health_export/workout-routes/route_7.08am.gpx': encodeRunGpx(
        recordLine(2000).slice(251),
      ),
    });
    expectTotals(await readRun(zip), 2000, 500);
  });

  test('the route of a slow ride is skipped', async () => {
    expect(await readKinds(createExport(formatWorkout('Cycling', ROUTE)))).toEqual(['ride']);
  });

  test('of the workouts without a route, only runs are imported', async () => {
    const zip = createExport(formatWorkout('Yoga', '') + formatWorkout('Running', DISTANCE));
    expect(await readRun(zip)).toMatchObject({ isIndoor: true, distanceM: 1030 });
  });

  test('workouts are found wherever the chunks end', () => {
    const oldWorkout = '<Workout totalDistance="2" totalDistanceUnit="mi"/>';
    const reader = new HealthListReader();
    for (const byte of Buffer.from(`<Record/>${oldWorkout}${formatWorkout('Running', DISTANCE)}`)) {
      reader.addChunk(Uint8Array.of(byte));
    }
    expect(reader.listings.map(({ totals }) => totals.distanceM)).toEqual([3218.688, 1030]);
  });
});
