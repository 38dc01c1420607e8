import { RunScript } from '../../../dev/synthetic/RunScript';
import { ScriptedHealthExporter } from '../../../test/fakes/ScriptedHealthExporter';
import {
  createEncodedRun,
  createRun,
  createSamples,
  START_TIME_MS,
} from '../../../test/support/factories';
import { flushPromises, launchPhone } from '../../../test/support/launchPhone';
import { createTimestamp } from '../../utils/timestamps';

const RUN_ID = createRun().id;

let phone;
let healthExporter;

async function storeRun(actionName = 'saveRun', overrides = {}) {
  const run = actionName === 'restoreRun' ? createEncodedRun(overrides) : createRun(overrides);
  await phone.runtime.library[actionName](run);
  phone.runtime.library.publishContents();
  await flushPromises();
}

function getExportStatus(runId = RUN_ID) {
  const run = phone.runtime.libraryStore.getState().runs.find(({ id }) => id === runId);
  return [run.healthStatus, run.healthFailureReason];
}

beforeEach(async () => {
  healthExporter = new ScriptedHealthExporter();
  phone = await launchPhone({ healthExporter });
  await phone.runtime.healthStore.getState().setAutoExport(true);
});

describe('automatic export', () => {
  test.each([
    ['saveRun', 'phone', 'exported'],
    ['mergeRun', 'watch', 'exported'],
    ['importRun', 'import', 'none'],
    ['restoreRun', 'phone', 'none'],
  ])('%s with sampleSource %s leaves the status %s', async (actionName, sampleSource, expected) => {
    await storeRun(actionName, { sampleSource });

    expect(getExportStatus()).toEqual([expected, null]);
    expect(healthExporter.runsById.has(RUN_ID)).toBe(expected === 'exported');
  });

  test('does not export a run that was saved while export was off', async () => {
    const { setAutoExport } = phone.runtime.healthStore.getState();
    await setAutoExport(false);
    await storeRun();

    await setAutoExport(true);
    await flushPromises();

    expect(healthExporter.attempts).toEqual([]);
  });

  test('passes the route of an attempt', async () => {
    await phone.buildRoute(new RunScript().moveTo(0, 300), 'Park Loop');
    await flushPromises();

    expect(healthExporter.attempts).toMatchObject([{ route: { name: 'Park Loop' } }]);
  });

  test("ignores the watch's copy of a mirrored run when the phone's copy is kept", async () => {
    await storeRun();
    await storeRun('mergeRun', { sampleSource: 'watch' });

    expect(healthExporter.attempts).toHaveLength(1);
  });

  test("replaces the workout when the watch's copy replaces the phone's", async () => {
    await storeRun('saveRun', { startedAt: createTimestamp(START_TIME_MS), distanceM: 297 });
    await storeRun('mergeRun', {
      sampleSource: 'watch',
      samples: createSamples(300),
      distanceM: 897,
      endedAt: createTimestamp(START_TIME_MS + 300_000),
      movingMs: 3_000_000,
    });

    expect(healthExporter.runsById.get(RUN_ID).sampleSource).toBe('watch');
  });

  test('fails without a prompt when the permission has been reset', async () => {
    Object.assign(healthExporter, { status: 'undetermined', promptCount: 0 });

    await storeRun();
    await phone.runtime.healthStore.getState().refreshPermission();

    expect(getExportStatus()).toEqual(['failed', 'permission']);
    expect(phone.runtime.healthStore.getState().permission).toBe('denied');
    expect(healthExporter.promptCount).toBe(0);
  });

  test('stores and logs an error from the health store', async () => {
    healthExporter.outcome = 'fail';

    await storeRun();

    expect(getExportStatus()).toEqual(['failed', 'error']);
    expect(phone.services.loggedErrors).toHaveLength(1);
  });

  test.each([
    [{ outcome: 'fail' }, true],
    [{ status: 'unavailable' }, true],
    [{ status: 'denied' }, false],
  ])('a health store with %j leaves healthExport %s', async (exporterState, expected) => {
    Object.assign(healthExporter, exporterState);

    await storeRun();

    expect(phone.runtime.getProfile().healthExport).toBe(expected);
  });
});
