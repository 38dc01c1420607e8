import { expectWithin } from '../../__tests__/assertions';
import { computeDistanceM } from '../distance';
import { createProjection } from '../projection';

describe('computeDistanceM', () => {
  test.each([
    ['a degree of latitude', { lat: 10, lon: 20 }, { lat: 11, lon: 20 }, 111_195],
    ['a degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
    ['half of the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 180 }, 20_015_114],
  ])('measures %s', (_, from, to, expectedM) => {
    expectWithin(computeDistanceM(from, to), expectedM, 1);
  });
});

describe('createProjection', () => {
  const projection = createProjection({ lat: 60, lon: 179.995 });

  test('halves the longitude scale at 60° and crosses the antimeridian', () => {
    const { x, y } = projection.toPlanar({ lat: 60.01, lon: -179.995 });
    expectWithin(x, 556, 0.1);
    expectWithin(y, 1112, 0.1);
  });

  test('converts back to a longitude in range', () => {
    expect(projection.toCoordinate({ x: 556, y: 0 }).lon).toBeCloseTo(-179.995, 5);
  });
});
