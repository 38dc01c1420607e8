import { ScriptedHealthExporter } from '../../../test/fakes/ScriptedHealthExporter';
import { createRun, START_TIME_MS } from '../../../test/support/factories';
import { flushPromises, launchPhone, restartPhone } from '../../../test/support/launchPhone';

const RUN_ID = createRun().id;
const TRIM = { startMs: START_TIME_MS, endMs: START_TIME_MS + 50_000 };

let phone;
let healthExporter;

async function exportNewRun(id = RUN_ID) {
  await phone.runtime.library.saveRun(createRun({ id }));
  void phone.runtime.healthStore.getState().exportRun(id);
  await flushPromises();
}

async function updateRun(changes) {
  await phone.runtime.library.updateRun(RUN_ID, changes);
  await flushPromises();
}

async function advanceTime(durationMs) {
  phone.services.clock.advanceTime(durationMs);
  await flushPromises();
}

async function setAppState(state) {
  phone.services.appLifecycle.setState(state);
  await flushPromises();
}

function getExportStatus(runId = RUN_ID) {
  const run = phone.runtime.library.getContents().runs.find(({ id }) => id === runId);
  return run.healthStatus === 'failed' ? `failed: ${run.healthFailureReason}` : run.healthStatus;
}

beforeEach(async () => {
  healthExporter = new ScriptedHealthExporter();
  phone = await launchPhone({ healthExporter });
});

describe('an export that is queued in the background', () => {
  beforeEach(async () => {
    await setAppState('background');
    await exportNewRun();
  });

  test('neither starts nor times out', async () => {
    await advanceTime(3_600_000);

    expect(healthExporter.attempts).toEqual([]);
    expect(getExportStatus()).toBe('exporting');
  });

  test('completes in the foreground', async () => {
    await setAppState('foreground');

    expect(getExportStatus()).toBe('exported');
  });

  test('completes after a restart', async () => {
    phone = await restartPhone(phone, { healthExporter });
    await flushPromises();

    expect(getExportStatus()).toBe('exported');
  });

  test('is not repeated for a trim that precedes its start', async () => {
    await updateRun({ trim: TRIM });

    await setAppState('foreground');

    expect(healthExporter.attempts).toMatchObject([{ run: { trim: TRIM } }]);
  });
});

describe('an export that hangs', () => {
  beforeEach(async () => {
    healthExporter.outcome = 'hang';
    await exportNewRun();
    healthExporter.outcome = 'succeed';
  });

  test.each([
    [29_999, 'exporting'],
    [30_000, 'failed: timeout'],
  ])('after %i ms is %s', async (durationMs, expectedStatus) => {
    await advanceTime(durationMs);

    expect(getExportStatus()).toBe(expectedStatus);
  });

  test('is repeated in the foreground when it times out in the background', async () => {
    await setAppState('background');
    await advanceTime(30_000);

    await setAppState('foreground');

    expect(getExportStatus()).toBe('exported');
  });

  test('is repeated when its timer fires only after the return to the foreground', async () => {
    await setAppState('background');
    await setAppState('foreground');

    await advanceTime(30_000);

    expect(getExportStatus()).toBe('exported');
  });

  test('does not replace a retry when it completes late', async () => {
    await advanceTime(30_000);
    phone.services.clock.setTime(0);

    await phone.runtime.healthStore.getState().exportRun(RUN_ID);
    healthExporter.resumeExports();
    await flushPromises();

    const [firstAttempt, retry] = healthExporter.attempts.map(({ run }) => run);
    expect(Date.parse(retry.updatedAt)).toBeGreaterThan(Date.parse(firstAttempt.updatedAt));
    expect([...healthExporter.runsById.values()]).toEqual([retry]);
  });

  test('is followed by another when its run is trimmed meanwhile', async () => {
    await updateRun({ trim: TRIM });

    healthExporter.resumeExports();
    await flushPromises();

    expect(healthExporter.runsById.get(RUN_ID).trim).toEqual(TRIM);
  });

  test('delays the next export only until its timeout', async () => {
    await exportNewRun('run-2');

    await advanceTime(30_000);

    expect(getExportStatus('run-2')).toBe('exported');
  });

  test('is marked as interrupted after a restart', async () => {
    phone = await restartPhone(phone);

    expect(getExportStatus()).toBe('failed: interrupted');
  });

  test('causes no error when its run and a queued run are deleted', async () => {
    await exportNewRun('run-2');
    const { deleteRun } = phone.runtime.library;

    await Promise.all([deleteRun(RUN_ID), deleteRun('run-2')]);
    healthExporter.resumeExports();
    await flushPromises();

    expect(healthExporter.runsById.has('run-2')).toBe(false);
    expect(phone.services.loggedErrors).toEqual([]);
  });
});
