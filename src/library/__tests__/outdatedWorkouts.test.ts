import { RunScript } from '../../../dev/synthetic/RunScript';
import { ScriptedHealthExporter } from '../../../test/fakes/ScriptedHealthExporter';
import { START_TIME_MS } from '../../../test/support/factories';
import { flushPromises, launchPhone, restartPhone } from '../../../test/support/launchPhone';

/** 900 m in 5 minutes. */
const createScript = () => new RunScript().moveTo(0, 900, 3);
const TRIM = { startMs: START_TIME_MS, endMs: START_TIME_MS + 100_000 };

let phone;
let library;
let healthExporter;

async function exportNewRun(script = createScript()) {
  await phone.recordRun(script);
  const run = await phone.saveRun();
  await phone.runtime.healthStore.getState().exportRun(run.id);
  return run;
}

/** Rounds to 100 m. */
async function listWorkoutDistancesM() {
  await flushPromises();
  return [...healthExporter.runsById.values()].map((run) => Math.round(run.distanceM / 100) * 100);
}

beforeEach(async () => {
  healthExporter = new ScriptedHealthExporter();
  phone = await launchPhone({ healthExporter });
  library = phone.runtime.library;
});

test('a workout follows a trim, although automatic export is off', async () => {
  const { id } = await exportNewRun();

  await library.changeSampleSelection(id, { trim: TRIM });

  expect(await listWorkoutDistancesM()).toEqual([300]);
});

test("a workout follows a trim when the process ends after the trim's write", async () => {
  const { id } = await exportNewRun();
  let writeCount = 0;
  phone.services.keyValueStore.onWrite = () => {
    writeCount += 1;
    if (writeCount > 1) throw new Error('The process has ended');
  };
  await library.changeSampleSelection(id, { trim: TRIM });

  await restartPhone(phone, { healthExporter });

  expect(await listWorkoutDistancesM()).toEqual([300]);
});

test('a workout follows the undo of a trim', async () => {
  const { id } = await exportNewRun();
  await library.changeSampleSelection(id, { trim: TRIM });
  await flushPromises();

  await library.changeSampleSelection(id, { trim: null });

  expect(await listWorkoutDistancesM()).toEqual([900]);
});

test('a workout includes a ride that is kept', async () => {
  const { id } = await exportNewRun(createScript().moveTo(0, 3900, 15));

  await library.changeSampleSelection(id, { areRidesKept: true });

  expect(await listWorkoutDistancesM()).toEqual([3900]);
});

test('one workout remains when a fuller recording replaces two runs', async () => {
  const [first, second] = [await exportNewRun(), await exportNewRun()];
  const recording = { sampleSource: 'import', endedAt: second.endedAt, distanceM: 2000 };

  await library.replaceRun({ ...(await library.loadRun(first.id)), ...recording });
  await library.deleteRun(second.id);

  expect(await listWorkoutDistancesM()).toEqual([2000]);
});

test('a deleted run keeps its workout', async () => {
  await exportNewRun();
  const { id } = await exportNewRun();

  await library.deleteRun(id);

  expect(await listWorkoutDistancesM()).toEqual([900, 900]);
});

test('a change that a workout does not show causes no export', async () => {
  const { id } = await exportNewRun();

  await library.updateRun(id, { raceMs: 300_000 });
  await flushPromises();

  expect(healthExporter.attempts).toHaveLength(1);
});

test('a trim does not export a run that was never exported', async () => {
  healthExporter.status = 'granted';
  await phone.recordRun(createScript());
  const { id } = await phone.saveRun();

  await library.changeSampleSelection(id, { trim: TRIM });

  expect(await listWorkoutDistancesM()).toEqual([]);
});
