import { screen } from '@testing-library/react-native';
import { createStravaExport } from '../../dev/sampleFiles/createZip';
import { encodeCourseGpx, encodeRunGpx, encodeTcx } from '../../dev/sampleFiles/encodeXml';
import { FitBuilder } from '../../dev/sampleFiles/FitBuilder';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createShortRun } from '../fakes/PairedDevices';
import { GPX, recordLine, retimeSamples, TCX } from '../fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { holdControl, playScript, pressStart } from '../support/runFlow';
import { openTab } from '../support/reviewFlow';

const HOUR_S = 3600;

/** One activity of 1 km for each of types. */
function createExport(types) {
  return createStravaExport(
    types.map((type, index) => ({
      name: `${type} ${index}`,
      type,
      extension: 'gpx',
      content: encodeRunGpx(recordLine(1000, { delayS: index * HOUR_S, intervalMs: 5000 })),
    })),
  );
}

/** Imports two runs, and holds the import after the first until releaseImport is called. */
async function startHeldImport() {
  let releaseImport;
  const release = new Promise((resolve) => (releaseImport = resolve));
  let resultCount = 0;
  const phone = await launchPhone({ yieldToEventLoop: async () => resultCount === 1 && release });
  phone.runtime.importStore.subscribe((state) => (resultCount = state.resultCount));
  await chooseFiles(phone, { 'export.zip': createExport(['Run', 'Run']) });
  return { phone, releaseImport };
}

async function chooseFiles(phone, contentsByName) {
  const files = Object.entries(contentsByName).map(([name, content]) => ({ name, content }));
  phone.services.files.multipleSelection = files;
  await openTab(phone, 'SETTINGS');
  await pressControl('IMPORT');
  await pressControl('CHOOSE FILES');
}

test('an imported run becomes a route, and its ghost can be beaten', async () => {
  const phone = await launchPhone();
  const signalOptions = { intervalMs: 5000 };
  await chooseFiles(phone, { 'best.gpx': encodeRunGpx(recordLine(1100, signalOptions), 'Canal') });

  await pressControl(/^Canal.*1\.10 KM, 4:35/);
  await pressControl('MAKE ROUTE');
  await pressControl('SAVE');
  await pressControl('ROUTE: Canal');
  await pressControl('RACE');
  await pressStart(phone);
  await playScript(phone, new RunScript().moveTo(1100, 0, 5), signalOptions);
  await holdControl('FINISH');

  expect(screen.getByText('0:55 FASTER THAN 4:35')).toBeOnTheScreen();
});

test('an imported run that completes a route is offered as its attempt', async () => {
  const phone = await launchPhone();
  await phone.buildRoute(createShortRun(3), 'Canal');
  await chooseFiles(phone, { 'run.gpx': encodeRunGpx(recordLine(240)) });

  await pressControl(/^COUNT 1:00/);

  expect(getLibrary(phone).routes).toMatchObject([{ attemptCount: 2, bestMs: 60_000 }]);
});

test('an imported course offers the earlier run that completes it', async () => {
  const phone = await launchPhone();
  await phone.recordRun(createShortRun());
  await phone.saveRun();
  await chooseFiles(phone, { 'course.gpx': encodeCourseGpx(recordLine(240), 'Canal') });

  await pressControl('ROUTE MATCH');
  await pressControl(/^COUNT 1:00/);

  expect(getLibrary(phone).routes).toMatchObject([{ attemptCount: 1, bestMs: 60_000 }]);
});

test('an import ends with its totals', async () => {
  await chooseFiles(await launchPhone(), {
    'export.zip': createExport(['Run', 'Run', 'Ride']),
    'again.tcx': TCX,
    'course.gpx': encodeCourseGpx(recordLine(400), 'Canal'),
  });

  for (const label of [
    'NEW RUNS 2',
    'NEW ROUTES 1',
    /^DISTANCE (1\.9|2\.0) KM/,
    'TIME 8:20',
    'ALREADY THERE 1',
    'SKIPPED 1',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('an imported route opens from its row', async () => {
  await chooseFiles(await launchPhone(), {
    'course.gpx': encodeCourseGpx(recordLine(400), 'Canal'),
  });

  await pressControl(/^Canal.*NO GHOST YET/);

  expect(screen.getByRole('button', { name: 'RACE' })).toBeOnTheScreen();
});

test('the skipped files of a large export are listed under their cause on request', async () => {
  await chooseFiles(await launchPhone(), {
    'export.zip': createExport(['Swim', ...Array(11).fill('Ride')]),
  });
  expect(screen.queryByText('Swim 0')).toBeNull();

  await pressControl(/^A SWIM, NOT A RUN. 1 SKIPPED/);

  expect(screen.getByText('Swim 0')).toBeOnTheScreen();
  expect(screen.queryByText('Ride 1')).toBeNull();
});

test('the result says that a cut-off file is partial', async () => {
  await chooseFiles(await launchPhone(), { 'run.gpx': GPX.slice(0, -300) });

  expect(screen.getByText(/^PARTIAL/)).toBeOnTheScreen();
});

test.each([
  [/^LIKELY A RIDE/, encodeTcx(retimeSamples(recordLine(400), 6), 'Other')],
  [/^DATED IN THE FUTURE/, GPX.replaceAll('2025-', '2045-')],
])('IMPORT ANYWAY overrides %s', async (cause, content) => {
  const phone = await launchPhone();
  await chooseFiles(phone, { activity: content });
  expect(screen.getByText(cause)).toBeOnTheScreen();

  await pressControl(/^IMPORT ANYWAY/);

  expect(getLibrary(phone).runs).toHaveLength(1);
  expect(screen.queryByText(cause)).toBeNull();
});

test('REPLACE stores the fuller recording of a run', async () => {
  const phone = await launchPhone();
  await chooseFiles(phone, {
    'part.gpx': encodeRunGpx(recordLine(600)),
    'whole.gpx': encodeRunGpx(recordLine(1000)),
  });

  await pressControl('REPLACE: whole.gpx');

  expect(getLibrary(phone).runs).toMatchObject([{ movingMs: 250_000 }]);
});

test('an imported treadmill run counts toward the level', async () => {
  const phone = await launchPhone();
  const samples = recordLine(5100, { intervalMs: 5000 });
  const fit = new FitBuilder().addSession(samples, 'running', { subSport: 'treadmill' });

  await chooseFiles(phone, { 'treadmill.fit': fit.getBytes() });

  expect(phone.runtime.profileStore.getState().profile.highestLevel).toBe(2);
});

test('a running import shows its progress', async () => {
  await startHeldImport();

  expect(screen.getByText('1 ACTIVITY READ')).toBeOnTheScreen();
  expect(screen.getByText(/^5\d%$/)).toBeOnTheScreen();
});

test('a running import keeps the screen on', async () => {
  const { phone } = await startHeldImport();

  expect(phone.services.keepAwake.isActive).toBe(true);
});

test('CANCEL keeps the finished runs, and CONTINUE adds the rest', async () => {
  const { releaseImport } = await startHeldImport();
  await pressControl('CANCEL');
  await performAction(releaseImport);
  expect(screen.getByLabelText('NEW RUNS 1')).toBeOnTheScreen();

  await pressControl('CONTINUE');

  expect(screen.getByLabelText('NEW RUNS 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('ALREADY THERE 0')).toBeOnTheScreen();
});

test('a file that another app opens is imported on the Import screen', async () => {
  const phone = await launchPhone();
  await openTab(phone, 'HISTORY');

  await performAction(() => phone.services.files.openFile({ name: 'run.gpx', content: GPX }));

  expect(screen.getByLabelText('NEW RUNS 1')).toBeOnTheScreen();
});
