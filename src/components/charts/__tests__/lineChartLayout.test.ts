import { computeLineChartLayout, computeValueAxis } from '../lineChartLayout';

const GRID = { columnCount: 21, rowCount: 11 };

function computeLayout(values, axisKind, splitIntoLines = (points) => [points]) {
  const points = values.map((y, x) => ({ x, y }));
  const axis = computeValueAxis(points, axisKind);
  const xRange = { min: 0, max: values.length - 1 };
  return computeLineChartLayout(
    { lines: splitIntoLines(points), dots: [], xRange, axis, axisKind },
    GRID,
  );
}

test.each([
  ['normal', [300, 330, 360], [10, 5, 0]],
  ['inverted', [300, 330, 360], [0, 5, 10]],
  ['normal', [7, 7], [5, 5]],
  ['signed', [5, 10], [5, 0]],
])('a %s axis maps %j to rows %j', (kind, values, expectedRows) => {
  expect(computeLayout(values, kind).vertices.map(({ y }) => y)).toEqual(expectedRows);
});

test.each([
  [[-2, 8], 8],
  [[-2, -8], 0],
  [[0, 0], 5],
])('the zero line of %j is in row %d', (values, expectedRow) => {
  expect(computeLayout(values, 'signed').baselineRow).toBe(expectedRow);
});

test('centres a single point', () => {
  expect(computeLayout([1500], 'inverted').line).toEqual([{ x: 10, y: 5 }]);
});

test('the line crosses every column', () => {
  const columns = computeLayout([1, 9, 2], 'normal').line.map(({ x }) => x);
  expect(new Set(columns).size).toBe(GRID.columnCount);
});

test('no cell connects two lines', () => {
  const { line } = computeLayout([1, 2, 3, 4, 5], 'normal', (points) => [
    points.slice(0, 2),
    points.slice(3),
  ]);
  expect(line.filter(({ x }) => x > 5 && x < 15)).toEqual([]);
});
