import { screen } from '@testing-library/react-native';
import { createShortRun, PairedDevices } from '../fakes/PairedDevices';
import { BACKUP_V1 } from '../fixtures/import/importFixtures';
import { getLibrary, launchPhone } from '../support/launchPhone';
import { performAction, pressControl } from '../support/renderApp';
import { openRouteDetail, openRunDetail, openTab } from '../support/reviewFlow';

const NAME = '<Tom & "Jo">';

test.each([
  ['Route detail', openRouteDetail],
  ['Run detail', openRunDetail],
])('SHARE GPX on %s shares the route name', async (_screenName, openDetail) => {
  const phone = await launchPhone();
  await phone.buildRoute(createShortRun(), NAME);
  await openDetail(phone, /Tom/);

  await pressControl('SHARE GPX');

  expect(phone.services.files.lastSharedFile.content).toContain(
    '<name>&lt;Tom &amp; "Jo"&gt;</name>',
  );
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

  expect(screen.getByText(/^2 RUNS, 1 ROUTE\./)).toBeOnTheScreen();
  expect(await captureData(devices)).toEqual(expectedData);
});
