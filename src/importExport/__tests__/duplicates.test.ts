import { recordActivity } from '../../../dev/sampleFiles/createSampleFiles';
import { encodeCourseGpx, encodeRunGpx, encodeTcx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { ACTIVITY_START_MS, GPX, recordLine } from '../../../test/fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../../../test/support/launchPhone';
import { shareRouteGpx, shareRunGpx } from '../shareGpx';
import { importContents } from './fileActions';

const SAMPLES = recordLine(400);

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

test('a repeat that starts when a stored run ends is no duplicate', async () => {
  const contents = [encodeTcx(SAMPLES), encodeTcx(recordLine(400, { delayS: 100 }))];
  expect(await importContents(await launchPhone(), ...contents)).toEqual(['imported', 'imported']);
});

describe('a run inside the pause of another', () => {
  const script = new RunScript()
    .moveTo(400, 0)
    .sendCommand('pause')
    .standStill(900)
    .sendCommand('resume')
    .moveTo(800, 0);
  const pausedGpx = encodeRunGpx(recordActivity(script, { startMs: ACTIVITY_START_MS }).samples);
  const innerGpx = encodeRunGpx(recordLine(1200, { delayS: 300 }));

  test.each([
    ['second', [pausedGpx, innerGpx]],
    ['first', [innerGpx, pausedGpx]],
  ])('is no duplicate when it is imported %s', async (_order, contents) => {
    expect(await importContents(await launchPhone(), ...contents)).toEqual([
      'imported',
      'imported',
    ]);
  });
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
  await shareRunGpx(files, await phone.runtime.library.loadRun(route.sourceRunId), 'Canal');

  const results = await importContents(phone, routeGpx, files.lastSharedFile.content);
  expect(results).toEqual(['duplicate', 'duplicate']);
});
