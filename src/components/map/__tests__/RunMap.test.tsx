import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import FakeTileMap, { TILE_MAP_TEST_ID } from '../../../../test/fakes/FakeTileMap';
import { pressControl } from '../../../../test/support/renderApp';
import { ARROW_GRIDS } from '../../../sprites/mapMarks';
import * as pixelTrail from '../../../utils/pixelTrail';
import RunMap from '../RunMap';
import { TileMapContext } from '../TileMapContext';

const COURSE = createCourse(11);
const TRAIL = [COURSE.slice(0, 5)];

function createCourse(length) {
  return Array.from({ length }, (_, index) => ({
    lat: 52 + (0.01 * index) / (length - 1),
    lon: 13,
  }));
}

function createMap(tileMap, props) {
  return (
    <TileMapContext value={tileMap}>
      <RunMap course={COURSE} accessibilityLabel="Park Loop" {...props} />
    </TileMapContext>
  );
}

function renderMap(tileMap, props) {
  render(createMap(tileMap, props));
  fireEvent(screen.getByRole('img', { name: 'Park Loop' }), 'layout', {
    nativeEvent: { layout: { width: 320, height: 200 } },
  });
}

const queryTileMap = () => screen.queryByTestId(TILE_MAP_TEST_ID);
const queryPixelTrail = () => screen.queryByTestId('pixel-trail');
const listArrows = () => queryTileMap().props.markers.filter(({ id }) => id.startsWith('arrow'));
const loadTiles = () => fireEvent(queryTileMap(), 'load');

test('shows the pixel trail with its markers and no switch without a tile map', () => {
  renderMap(null, { trail: TRAIL, runner: COURSE[4], ghost: COURSE[3] });
  expect(screen.getAllByTestId(/^(start|finish|ghost|runner)-marker$/)).toHaveLength(4);
  expect(screen.queryByRole('button')).toBeNull();
});

test('shows the pixel trail until the tiles load', () => {
  renderMap(FakeTileMap);
  expect(queryPixelTrail()).toBeVisible();
  loadTiles();
  expect(queryPixelTrail()).toBeNull();
});

test('switches between the street map and the pixel trail', async () => {
  renderMap(FakeTileMap);
  loadTiles();
  await pressControl('TRAIL');
  expect(queryPixelTrail()).toBeVisible();
  await pressControl('STREETS');
  expect(queryPixelTrail()).toBeNull();
});

test('waits for tiles again after they are switched off and on', () => {
  renderMap(FakeTileMap);
  loadTiles();
  screen.rerender(createMap(null));
  expect(queryPixelTrail()).toBeVisible();
  screen.rerender(createMap(FakeTileMap));
  expect(queryPixelTrail()).toBeVisible();
});

test('a thumbnail has no markers and no switch', () => {
  renderMap(FakeTileMap, { variant: 'thumbnail' });
  loadTiles();
  expect(queryTileMap().props).toMatchObject({ mode: 'thumbnail', markers: [], trail: [COURSE] });
  expect(screen.queryByRole('button')).toBeNull();
});

test('gives the tile map a region that contains the course', () => {
  renderMap(FakeTileMap);
  const { center, latSpanDeg } = queryTileMap().props.region;
  expect(center).toEqual({ lat: expect.closeTo(52.005, 6), lon: expect.closeTo(13, 6) });
  expect(latSpanDeg).toBeGreaterThan(0.01);
  expect(latSpanDeg).toBeLessThan(0.015);
});

test.each([
  ['north', COURSE, ARROW_GRIDS[0]],
  ['south', [...COURSE].reverse(), ARROW_GRIDS[4]],
  ['east', COURSE.map(({ lat }) => ({ lat: 52, lon: lat })), ARROW_GRIDS[2]],
])('arrows point along a course that heads %s', (_, course, expectedGrid) => {
  renderMap(FakeTileMap, { course });
  expect(listArrows().map(({ sprite }) => sprite.props.grid)).toEqual(Array(4).fill(expectedGrid));
});

describe('following the runner', () => {
  beforeEach(() =>
    renderMap(FakeTileMap, { runner: COURSE[2], progressM: 222, isFollowingRunner: true }),
  );

  test('centres a small region on the runner', () => {
    const { center, latSpanDeg } = queryTileMap().props.region;
    expect(center.lat).toBeCloseTo(COURSE[2].lat, 4);
    expect(latSpanDeg).toBeLessThan(0.004);
  });

  test('puts the arrows on the next 300 m', () => {
    const latitudes = listArrows().map(({ coordinate }) => coordinate.lat);
    expect(Math.min(...latitudes)).toBeGreaterThan(COURSE[2].lat);
    expect(Math.max(...latitudes)).toBeLessThan(COURSE[5].lat);
  });
});

test('draws leftOutTrail as the dotted line', () => {
  const leftOutTrail = [COURSE.slice(4)];
  renderMap(null, { course: undefined, trail: TRAIL, leftOutTrail });
  expect(screen.UNSAFE_getByProps({ trail: TRAIL, course: leftOutTrail })).toBeDefined();
});

test('mounts no tile map before the first position', () => {
  renderMap(FakeTileMap, { course: undefined, trail: [] });
  expect(queryTileMap()).toBeNull();
  expect(queryPixelTrail()).toBeVisible();
});

test('rasterizes again for a new trail, but not for a marker move', () => {
  renderMap(null, { trail: TRAIL, runner: COURSE[4] });
  const rasterizeTrail = jest.spyOn(pixelTrail, 'rasterizeTrail');

  screen.rerender(createMap(null, { trail: TRAIL, runner: COURSE[5], ghost: COURSE[6] }));
  expect(rasterizeTrail).not.toHaveBeenCalled();
  screen.rerender(createMap(null, { trail: [COURSE], runner: COURSE[5] }));
  expect(rasterizeTrail).toHaveBeenCalled();
  rasterizeTrail.mockRestore();
});

test('draws 36,000 points with as many paths as two points', () => {
  const [shortCount, longCount] = [2, 36_000].map((length) => {
    renderMap(null, { trail: [createCourse(length)] });
    return screen.UNSAFE_getAllByType(Path).length;
  });
  expect(longCount).toBe(shortCount);
});
