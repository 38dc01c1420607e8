import { screen } from '@testing-library/react-native';
import { encodeCourseGpx, encodeRunGpx } from '../../dev/sampleFiles/encodeXml';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createShortRun, PairedDevices } from '../fakes/PairedDevices';
import { BACKUP_V1, GPX, recordLine, TCX } from '../fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { holdControl, playScript, pressStart } from '../support/runFlow';
import { openRouteDetail, openRunDetail, openTab } from '../support/reviewFlow';

const NAME = '<Tom & "Jo">';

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

test('the result lists each file with its outcome, and a route opens from its row', async () => {
  await chooseFiles(await launchPhone(), {
    'run.gpx': GPX,
    'run.tcx': TCX,
    'ride.tcx': TCX.replace('Running', 'Biking'),
    'course.gpx': encodeCourseGpx(recordLine(400), 'Canal'),
  });

  for (const label of ['IMPORTED 2', 'ALREADY THERE 1', 'SKIPPED 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('ride.tcx')).toBeOnTheScreen();
  expect(screen.getByText('A BIKE RIDE, NOT A RUN.')).toBeOnTheScreen();
  await pressControl(/^Canal.*NO GHOST YET/);
  expect(screen.getByRole('button', { name: 'RACE' })).toBeOnTheScreen();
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

test('CANCEL stops an import and keeps the files that were finished', async () => {
  let continueImport;
  const phone = await launchPhone({
    yieldToEventLoop: () =>
      new Promise((resolve) => {
        continueImport = resolve;
        if (phone.runtime.importStore.getState().finishedFileCount === 0) resolve();
      }),
  });
  await chooseFiles(phone, { 'first.gpx': GPX, 'second.gpx': GPX.replaceAll('T07', 'T09') });
  expect(screen.getByText('FILE 2 OF 2')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

  await pressControl('CANCEL');
  await performAction(continueImport);

  expect(screen.getByText('1 FILE WAS NOT READ')).toBeOnTheScreen();
  expect(getLibrary(phone).runs).toHaveLength(1);
  expect(phone.services.files.temporaryFileNames.size).toBe(0);
});

test.each([
  ['Route detail', openRouteDetail, '<name>&lt;Tom &amp; "Jo"&gt;</name>'],
  ['Run detail', openRunDetail, '<type>running</type>'],
])('SHARE GPX on %s opens the share sheet', async (_screenName, openDetail, expectedText) => {
  const phone = await launchPhone();
  await phone.buildRoute(createShortRun(), NAME);
  await openDetail(phone, /Tom/);

  await pressControl('SHARE GPX');

  expect(phone.services.files.lastSharedFile.content).toContain(expectedText);
});

test('RESTORE names the cause when a file is cut off', async () => {
  const phone = await launchPhone();
  phone.services.files.singleSelection = { name: 'backup.jsonl', content: BACKUP_V1.slice(0, 900) };
  await openTab(phone, 'SETTINGS');

  await pressControl('RESTORE');

  expect(screen.getByText(/THE FILE IS CUT OFF/)).toBeOnTheScreen();
});

/** The data of both devices, without the times of changes and deletions. */
async function captureData({ phone, watch }) {
  const { runs, routes } = getLibrary(phone);
  const { loadRun } = phone.runtime.library;
  const data = {
    runs: await Promise.all(runs.map(({ id }) => loadRun(id))),
    routes,
    profile: phone.runtime.profileStore.getState().profile,
    watchReplica: Object.fromEntries(watch.storage.replica),
  };
  const ignoredKeys = ['updatedAt', 'dataDeletedAt', 'syncedSince'];
  return JSON.parse(
    JSON.stringify(data, (key, value) => (ignoredKeys.includes(key) ? undefined : value)),
  );
}

test('BACK UP, DELETE ALL DATA and RESTORE leave phone and watch as they were', async () => {
  const devices = await new PairedDevices().launchApps();
  const route = await devices.buildRoute(NAME);
  await devices.saveWatchRun(createShortRun(5), route.id);
  await devices.phone.runtime.profileStore.getState().updateProfile({ units: 'mi' });
  await devices.setLinkStatus('unreachable');
  const expectedData = await captureData(devices);
  await openTab(devices.phone, 'SETTINGS');

  await pressControl('BACK UP');
  await pressControl('DELETE ALL DATA');
  await pressControl('DELETE EVERYTHING');
  expect(devices.getLibrary().runs).toEqual([]);
  await pressControl('RESTORE');
  await performAction(() => devices.setLinkStatus('reachable'));

  expect(screen.getByText('2 RUNS, 1 ROUTE.')).toBeOnTheScreen();
  expect(await captureData(devices)).toEqual(expectedData);
});
