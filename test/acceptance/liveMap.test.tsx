import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_ORIGIN } from '../../dev/synthetic/generateEvents';
import { RunScript } from '../../dev/synthetic/RunScript';
import { computeDistanceM } from '../../src/engine/geo/distance';
import FakeTileMap, { TILE_MAP_TEST_ID } from '../fakes/FakeTileMap';
import { launchPhone } from '../support/launchPhone';
import { pressControl, renderApp } from '../support/renderApp';

const findTileMap = () => screen.queryByTestId(TILE_MAP_TEST_ID, { includeHiddenElements: true });

/** The runner is at 300 m, and twice as fast as the ghost. */
async function openRace(profileChanges = {}) {
  const phone = await launchPhone();
  await phone.runtime.profileStore.getState().updateProfile({ raceView: 'map', ...profileChanges });
  const route = await phone.buildRoute(new RunScript().moveTo(400, 0, 2), 'Canal');
  const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
  await phone.recordRun(new RunScript().moveTo(300, 0, 4), request);
  await renderApp(phone, FakeTileMap);
  const layout = { width: 320, height: 200 };
  fireEvent(screen.getByLabelText(/^Map of the course/), 'layout', { nativeEvent: { layout } });
}

test.each([
  ['runner', 300],
  ['ghost', 150],
])('the live map shows the %s %i m along the course', async (markerId, expectedDistanceM) => {
  await openRace();

  const { coordinate } = findTileMap().props.markers.find(({ id }) => id === markerId);
  expect(computeDistanceM(DEFAULT_ORIGIN, coordinate)).toBeCloseTo(expectedDistanceM, 0);
});

test.each([
  ['ALL', 200],
  ['FOLLOW', 300],
])('%s centres the map %i m along the course', async (name, expectedDistanceM) => {
  await openRace();
  await pressControl(name, 'radio');

  const { center } = findTileMap().props.region;
  expect(Math.abs(computeDistanceM(DEFAULT_ORIGIN, center) - expectedDistanceM)).toBeLessThan(15);
});

test('with MAP TILES off, no tile map is mounted', async () => {
  await openRace({ mapTiles: false });

  expect(findTileMap()).toBeNull();
});
