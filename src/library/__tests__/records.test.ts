import { RunScript } from '../../../dev/synthetic/RunScript';
import { flushPromises, launchPhone, restartPhone } from '../../../test/support/launchPhone';
import {
  analyzeRuns,
  importRuns,
  importScripts,
  recordScript,
} from '../../../test/support/syntheticRuns';

/** 1K in 4:10 for `run-0`, and in 3:20 for `run-1`. */
async function launchWithTwoRuns() {
  const phone = await launchPhone();
  await importScripts(phone, [
    new RunScript().moveTo(1100, 0, 4),
    new RunScript().moveTo(1100, 0, 5),
  ]);
  await analyzeRuns(phone);
  return phone;
}

async function getRecordRunIds(phone) {
  return (await analyzeRuns(phone)).records.map(({ runId }) => runId);
}

function trackReadRunIds(phone) {
  const runIds = new Set();
  phone.services.keyValueStore.onRead = (key) => {
    if (key.startsWith('samples/')) runIds.add(key.split('/')[1]);
  };
  return runIds;
}

/** Runs of different paths, so that each is read once. */
function createSeparateScripts(runCount) {
  return Array.from({ length: runCount }, (_, index) =>
    new RunScript(0, 500 * index).moveTo(1100, 500 * index),
  );
}

test('the fastest effort of all runs is the record', async () => {
  const { records } = await analyzeRuns(await launchWithTwoRuns());

  expect(records).toEqual([{ distanceM: 1000, durationMs: 200_000, runId: 'run-1' }]);
});

test('a tie keeps the older record', async () => {
  const phone = await launchWithTwoRuns();
  await importRuns(phone, [recordScript(new RunScript().moveTo(1100, 0, 5), 2)]);

  expect(await getRecordRunIds(phone)).toEqual(['run-1']);
});

test('a deletion brings the next record up', async () => {
  const phone = await launchWithTwoRuns();
  await phone.runtime.library.deleteRun('run-1');

  expect(await getRecordRunIds(phone)).toEqual(['run-0']);
});

test.each([{ isCounted: false }, { isIndoor: true }])(
  'a run with %j sets no record',
  async (changes) => {
    const phone = await launchWithTwoRuns();
    await phone.runtime.library.updateRun('run-1', changes);

    expect(await getRecordRunIds(phone)).toEqual(['run-0']);
  },
);

test.each([false, true])('a ride sets no record when areRidesKept is %s', async (areRidesKept) => {
  const phone = await launchPhone();
  const run = recordScript(new RunScript().moveTo(1200, 0, 4).moveTo(7000, 0, 11));
  await importRuns(phone, [{ ...run, areRidesKept }]);

  expect((await analyzeRuns(phone)).records).toMatchObject([{ durationMs: 250_000 }]);
});

test('an unreadable run does not keep the others from setting records', async () => {
  const phone = await launchPhone();
  await importScripts(phone, createSeparateScripts(2));
  phone.services.keyValueStore.onRead = (key) => {
    if (key.startsWith('samples/run-0/')) throw new Error('disk I/O error');
  };

  expect(await getRecordRunIds(phone)).toEqual(['run-1']);
});

test('after a restart the records are there without reading a sample', async () => {
  const phone = await restartPhone(await launchWithTwoRuns());
  const readRunIds = trackReadRunIds(phone);

  expect(await getRecordRunIds(phone)).toEqual(['run-1']);
  expect(readRunIds.size).toBe(0);
});

test('a search that was interrupted continues after a restart', async () => {
  const phone = await launchPhone();
  await importScripts(phone, createSeparateScripts(30), { intervalMs: 10_000 });
  const { analysisStore } = phone.runtime;
  const stopAnalysis = analysisStore.getState().startAnalysis();
  const unsubscribe = analysisStore.subscribe(({ progress }) => {
    if (!progress) return;
    unsubscribe();
    stopAnalysis();
  });
  await flushPromises();

  const restartedPhone = await restartPhone(phone);
  const readRunIds = trackReadRunIds(restartedPhone);
  await analyzeRuns(restartedPhone);

  expect(readRunIds.size).toBe(10);
});
