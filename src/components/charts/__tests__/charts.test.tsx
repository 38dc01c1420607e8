import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { formatGap } from '../../../utils/format';
import BarChart from '../BarChart';
import DistanceChart from '../DistanceChart';

function renderPaths(chart) {
  render(chart);
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 88 } },
  });
  return screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.d);
}

function renderGapChart(values) {
  const series = values.map((value, index) => ({
    distanceM: (2000 * index) / values.length,
    value,
  }));
  return renderPaths(
    <DistanceChart
      series={[series]}
      distanceM={2000}
      units="km"
      axisKind="signed"
      formatValue={formatGap}
      accessibilityLabel="Summary"
    />,
  );
}

function renderBarChart(values) {
  return renderPaths(<BarChart values={values} labels={[]} accessibilityLabel="Summary" />);
}

test('labels both ends of both axes', () => {
  renderGapChart([0, -9000, 31_000]);
  for (const label of ['+0:31', '-0:09', '0', '2.0 KM']) {
    expect(screen.getByText(label)).toBeVisible();
  }
});

test.each([[[0]], [[0, 0, 0]], [[5000, 5000]]])('draws %j with finite coordinates', (values) => {
  expect(renderGapChart(values).join('')).toMatch(/^[Mhvz\d .-]+$/);
});

test('draws 10,000 points with as many paths as two points', () => {
  const values = Array.from({ length: 10_000 }, (_, index) => 9000 * Math.sin(index));
  expect(renderGapChart(values)).toHaveLength(renderGapChart([-9000, 9000]).length);
});

test('a line chart without points shows the empty state', () => {
  expect(renderGapChart([])).toEqual([]);
  expect(screen.getByRole('img', { name: 'Summary' })).toHaveTextContent('NO DATA YET');
});

test('a bar chart of zeros shows the empty state', () => {
  expect(renderBarChart([0, 0])).toEqual([]);
  expect(screen.getByText('NO DATA YET')).toBeVisible();
});

test.each([
  [0, 0],
  [1, 1],
  [1000, 11],
])('a bar of %d beside a bar of 1000 has %d segments', (value, expectedCount) => {
  const [, lastBarPath] = renderBarChart([1000, value]);
  expect([...lastBarPath.matchAll(/M/g)]).toHaveLength(expectedCount);
});
