import { encodeCourseGpx, encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import { getLibrary, flushPromises, launchPhone } from '../../../test/support/launchPhone';
import { shareRouteGpx, shareRunGpx } from '../shareGpx';
import { importContents, readItems, readRun } from './fileActions';

const SAMPLES = recordLine(400);

test('a bad file does not stop the files after it, and no copy remains', async () => {
  const phone = await launchPhone();
  const results = await importContents(phone, GPX.slice(0, 2000), '', GPX);
  expect(results).toEqual(['truncated', 'empty', 'imported']);
  expect(getLibrary(phone).runs).toHaveLength(1);
  expect(phone.services.files.temporaryFileNames.size).toBe(0);
});

test('an imported run counts toward the level and is not exported to the health store', async () => {
  const phone = await launchPhone();
  await phone.runtime.profileStore.getState().updateProfile({ healthExport: true });
  await importContents(phone, encodeRunGpx(recordLine(5100, { intervalMs: 5000 })));
  await flushPromises();
  expect(phone.runtime.profileStore.getState().profile.highestLevel).toBe(2);
  expect(getLibrary(phone).runs).toMatchObject([{ healthStatus: 'none' }]);
});

test('full storage skips the file and leaves none of its samples', async () => {
  const phone = await launchPhone();
  const { keyValueStore } = phone.services;
  const snapshot = keyValueStore.getSnapshot();
  keyValueStore.maxTotalLength = 12_000;
  const content = encodeRunGpx(recordLine(8000, { noiseM: 1 }));
  expect(await importContents(phone, content)).toEqual(['storageFull']);
  expect(keyValueStore.getSnapshot()).toEqual(snapshot);
});

describe('duplicates', () => {
  test.each([
    ['renamed', encodeRunGpx(SAMPLES, 'Another name')],
    ['as TCX', encodeTcx(SAMPLES)],
    ['as FIT', new FitBuilder().addSession(SAMPLES).getBytes()],
    ['from a second device', encodeTcx(recordLine(420, { delayS: 20, noiseM: 2 }))],
  ])('the same activity %s stays one run', async (_description, content) => {
    const phone = await launchPhone();
    const results = await importContents(phone, encodeRunGpx(SAMPLES), content);
    expect(results).toEqual(['imported', 'duplicate']);
    expect(await importContents(phone, content)).toEqual(['duplicate']);
    expect(getLibrary(phone).runs).toHaveLength(1);
  });

  test.each([
    ['a repeat that starts when it ends', recordLine(400, { delayS: 100 })],
    ['a much longer recording of which it is the start', recordLine(2000)],
  ])('a stored run does not block %s', async (_description, samples) => {
    const results = await importContents(
      await launchPhone(),
      encodeTcx(SAMPLES),
      encodeTcx(samples),
    );
    expect(results).toEqual(['imported', 'imported']);
  });

  test('a course is a duplicate under another name, but not in reverse', async () => {
    const results = await importContents(
      await launchPhone(),
      encodeCourseGpx(SAMPLES, 'East'),
      new FitBuilder('course').addRecords(SAMPLES).getBytes(),
      encodeCourseGpx(SAMPLES.toReversed(), 'East'),
    );
    expect(results).toEqual(['imported', 'duplicate', 'imported']);
  });

  test('a deleted run can be imported again', async () => {
    const phone = await launchPhone();
    await importContents(phone, GPX);
    await phone.runtime.library.deleteRun(getLibrary(phone).runs[0].id);
    expect(await importContents(phone, GPX)).toEqual(['imported']);
  });

  test('a run and a route that this phone shared are already there', async () => {
    const phone = await launchPhone();
    const { files } = phone.services;
    const route = await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
    await shareRouteGpx(files, route);
    const routeGpx = files.lastSharedFile.content;
    await shareRunGpx(files, await phone.runtime.library.loadRun(route.sourceRunId));

    const results = await importContents(phone, routeGpx, files.lastSharedFile.content);
    expect(results).toEqual(['duplicate', 'duplicate']);
  });
});

describe('sharing', () => {
  test.each([
    ['<Tom & "Jo">', 'Pacegeist-Tom-Jo.gpx'],
    ["]]></name>&amp; $& it's", 'Pacegeist-name-amp-it-s.gpx'],
    ['../../Süd 50% 皇居', 'Pacegeist-Süd-50-皇居.gpx'],
    ['🐇', 'Pacegeist.gpx'],
  ])('the route name %s survives a round trip in %s', async (name, expectedFileName) => {
    const { files } = (await launchPhone()).services;
    await shareRouteGpx(files, { name, points: SAMPLES });
    expect(files.lastSharedFile.name).toBe(expectedFileName);
    expect(await readItems(files.lastSharedFile.content)).toMatchObject([{ route: { name } }]);
  });

  test('a run keeps its name, pause and readings in a round trip', async () => {
    const run = { ...(await readRun(GPX)), name: '<Tom & "Jo">' };
    expect(await readRun(encodeRunGpx(run.samples, run.name))).toEqual(run);
  });

  test('a control character in a name is left out, because XML cannot hold it', () => {
    expect(encodeRunGpx(SAMPLES, 'Park\u0007')).toContain('<name>Park</name>');
  });
});
