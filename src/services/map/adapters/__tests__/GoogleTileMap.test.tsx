import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { TONES } from '../../../../theme/colors';
import { GOOGLE_MAP_STYLE } from '../googleMapStyle';
import GoogleTileMap from '../GoogleTileMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const PROPS = {
  region: { center: { lat: 52, lon: 13 }, latSpanDeg: 0.01, lonSpanDeg: 0.02 },
  trail: [],
  course: [],
  markers: [],
  mode: 'interactive',
  onLoad: jest.fn(),
};

const createSegment = (length, lon) =>
  Array.from({ length }, (_, index) => ({ lat: index / 1000, lon }));
const listProps = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const getMapProps = () => listProps('MapView')[0];

test('configures a Google map in the palette', () => {
  render(<GoogleTileMap {...PROPS} />);
  expect(getMapProps()).toEqual({
    provider: 'google',
    region: { latitude: 52, longitude: 13, latitudeDelta: 0.01, longitudeDelta: 0.02 },
    customMapStyle: GOOGLE_MAP_STYLE,
    userInterfaceStyle: 'light',
    style: { flex: 1, backgroundColor: TONES.light },
    loadingBackgroundColor: TONES.light,
    liteMode: false,
    scrollEnabled: true,
    zoomEnabled: true,
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    onMapLoaded: expect.any(Function),
    children: expect.any(Array),
  });
});

test('a thumbnail passes touches through, and uses lite mode only on Android', () => {
  render(<GoogleTileMap {...PROPS} mode="thumbnail" />);
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  expect(getMapProps().liteMode).toBe(Platform.OS === 'android');
});

test('keeps the camera still until the map has loaded', () => {
  render(<GoogleTileMap {...PROPS} />);
  screen.rerender(<GoogleTileMap {...PROPS} region={{ ...PROPS.region, latSpanDeg: 0.05 }} />);
  expect(getMapProps().region.latitudeDelta).toBe(0.01);

  act(() => getMapProps().onMapLoaded());
  expect(getMapProps().region.latitudeDelta).toBe(0.05);
  expect(PROPS.onLoad).toHaveBeenCalledTimes(1);
});

test('draws a hollow course below a solid trail, and skips one-point segments', () => {
  const trail = [createSegment(2, 14), createSegment(1, 15)];
  render(<GoogleTileMap {...PROPS} course={[createSegment(2, 13)]} trail={trail} />);
  const createLine = (longitude) => [0, 0.001].map((latitude) => ({ latitude, longitude }));
  expect(listProps('Polyline')).toEqual([
    { coordinates: createLine(13), strokeColor: TONES.darkest, strokeWidth: 6, zIndex: 1 },
    { coordinates: createLine(13), strokeColor: TONES.lightest, strokeWidth: 3, zIndex: 2 },
    { coordinates: createLine(14), strokeColor: TONES.darkest, strokeWidth: 5, zIndex: 3 },
  ]);
});

test('bounds the points of a long trail and keeps its ends', () => {
  render(<GoogleTileMap {...PROPS} trail={[createSegment(36_000, 13)]} />);
  const [{ coordinates }] = listProps('Polyline');
  expect(coordinates).toHaveLength(1001);
  expect([coordinates[0].latitude, coordinates.at(-1).latitude]).toEqual([0, 35.999]);
});

describe('a marker', () => {
  const sprite = <Text>HARE</Text>;
  const anchor = { x: 0.5, y: 1 };

  beforeEach(() => {
    jest.useFakeTimers();
    const markers = [{ id: 'runner', coordinate: { lat: 52, lon: 13 }, anchor, sprite }];
    render(<GoogleTileMap {...PROPS} markers={markers} />);
  });
  afterEach(() => jest.useRealTimers());

  test('is drawn with its sprite above the lines', () => {
    const coordinate = { latitude: 52, longitude: 13 };
    expect(listProps('Marker').filter(({ opacity }) => opacity > 0)).toEqual([
      { coordinate, anchor, opacity: 1, zIndex: 11, tracksViewChanges: true, children: sprite },
    ]);
  });

  test('stops redrawing after one second', () => {
    act(() => jest.advanceTimersByTime(1000));
    expect(listProps('Marker').at(-1).tracksViewChanges).toBe(false);
  });

  test('that is removed leaves the number of children unchanged', () => {
    const markerCount = listProps('Marker').length;
    screen.rerender(<GoogleTileMap {...PROPS} />);
    expect(listProps('Marker').map(({ opacity }) => opacity)).toEqual(Array(markerCount).fill(0));
  });
});
