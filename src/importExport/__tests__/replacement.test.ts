import { recordActivity } from '../../../dev/sampleFiles/createSampleFiles';
import { encodeRunGpx } from '../../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { recordLine } from '../../../test/fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../../../test/support/launchPhone';
import { importContents } from './fileActions';

/** One sample every 20 m. */
const SAMPLES = recordLine(10_000, { intervalMs: 5000 });
const FULL_GPX = encodeRunGpx(SAMPLES);
const FIRST_6_KM_GPX = encodeRunGpx(SAMPLES.slice(0, 301), 'Long run');

async function replaceLastResult(phone) {
  const { results, overrideResult } = phone.runtime.importStore.getState();
  await overrideResult(results.at(-1));
}

test('a fuller recording is offered and changes nothing yet', async () => {
  const phone = await launchPhone();
  expect(await importContents(phone, FIRST_6_KM_GPX, FULL_GPX)).toEqual(['imported', 'fuller']);
  expect(getLibrary(phone).runs).toMatchObject([{ distanceM: expect.closeTo(6000, -1) }]);
});

test('a part of a stored run is a duplicate', async () => {
  expect(await importContents(await launchPhone(), FULL_GPX, FIRST_6_KM_GPX)).toEqual([
    'imported',
    'duplicate',
  ]);
});

test('a recording that two stored runs cover together is a duplicate', async () => {
  const contents = [FIRST_6_KM_GPX, encodeRunGpx(SAMPLES.slice(300)), FULL_GPX];
  expect(await importContents(await launchPhone(), ...contents)).toEqual([
    'imported',
    'imported',
    'duplicate',
  ]);
});

test('a recording with a map is offered for an indoor run of the same length', async () => {
  const fit = new FitBuilder().addSession(SAMPLES, 'running', { subSport: 'treadmill' });
  expect(await importContents(await launchPhone(), fit.getBytes(), FULL_GPX)).toEqual([
    'imported',
    'fuller',
  ]);
});

test('a longer recording without a map does not replace one with a map', async () => {
  const fit = new FitBuilder().addSession(SAMPLES, 'running', { subSport: 'treadmill' });
  expect(await importContents(await launchPhone(), FIRST_6_KM_GPX, fit.getBytes())).toEqual([
    'imported',
    'duplicate',
  ]);
});

test('no replacement is offered for a trimmed run', async () => {
  const phone = await launchPhone();
  await importContents(phone, FULL_GPX);
  const trim = { startMs: SAMPLES[0].t, endMs: SAMPLES[300].t };
  await phone.runtime.library.updateRun(getLibrary(phone).runs[0].id, { trim, distanceM: 6000 });
  expect(await importContents(phone, FULL_GPX)).toEqual(['duplicate']);
});

test('a replaced run keeps its id and name', async () => {
  const phone = await launchPhone();
  await importContents(phone, FIRST_6_KM_GPX, FULL_GPX);
  const [{ id }] = getLibrary(phone).runs;
  await replaceLastResult(phone);
  expect(getLibrary(phone).runs).toMatchObject([
    { id, name: 'Long run', distanceM: expect.closeTo(10_000, -1) },
  ]);
  expect((await phone.runtime.library.loadRun(id)).samples).toHaveLength(SAMPLES.length);
});

test('a replacement takes the place of every stored part', async () => {
  const phone = await launchPhone();
  await importContents(phone, FIRST_6_KM_GPX, encodeRunGpx(SAMPLES.slice(400)), FULL_GPX);
  await replaceLastResult(phone);
  expect(getLibrary(phone).runs).toMatchObject([{ distanceM: expect.closeTo(10_000, -1) }]);
});

test('a replaced attempt stays the best of its route', async () => {
  const phone = await launchPhone();
  await phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');
  const startMs = Date.parse(getLibrary(phone).runs[0].startedAt);
  const { samples } = recordActivity(new RunScript().moveTo(1200, 0), { startMs });
  await importContents(phone, encodeRunGpx(samples));
  await replaceLastResult(phone);
  expect(getLibrary(phone).runs).toMatchObject([{ mode: 'build', movingMs: 300_000 }]);
  expect(getLibrary(phone).routes).toMatchObject([{ attemptCount: 1, bestMs: 100_000 }]);
});
