import type { ChartPoint } from '../../types/chart';

/** A line through more points than this is a scribble on a phone. */
const MAX_LINE_POINT_COUNT = 24;
const TREND_POINT_COUNT = 12;
/** Tukey's factor for extreme outliers, in interquartile ranges. */
const OUTLIER_FACTOR = 3;

interface AttemptPlot {
  line: readonly ChartPoint[];
  /** Empty when line passes through every attempt. */
  dots: readonly ChartPoint[];
}

function computeQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.floor(fraction * (values.length - 1))];
}

/** One walk of the route would press all other times against the edge of the chart. */
function removeSlowOutliers(points: readonly ChartPoint[]): ChartPoint[] {
  const timesMs = points.map(({ y }) => y);
  const upperQuartileMs = computeQuantile(timesMs, 0.75);
  const spreadMs = upperQuartileMs - computeQuantile(timesMs, 0.25);
  return points.filter(({ y }) => y <= upperQuartileMs + OUTLIER_FACTOR * spreadMs);
}

function computeMedianPoint(points: readonly ChartPoint[]): ChartPoint {
  const computeMedian = (axis: keyof ChartPoint): number =>
    computeQuantile(
      points.map((point) => point[axis]),
      0.5,
    );
  return { x: computeMedian('x'), y: computeMedian('y') };
}

/**
 * Expects race times (y) in order of date (x). Many attempts become dots, around a line through the
 * medians of consecutive groups.
 */
export function createAttemptPlot(points: readonly ChartPoint[]): AttemptPlot {
  if (points.length <= MAX_LINE_POINT_COUNT) return { line: points, dots: [] };
  const dots = removeSlowOutliers(points);
  const getGroupStart = (index: number): number =>
    Math.floor((index * dots.length) / TREND_POINT_COUNT);
  const line = Array.from({ length: TREND_POINT_COUNT }, (_, index) =>
    computeMedianPoint(dots.slice(getGroupStart(index), getGroupStart(index + 1))),
  );
  return { line, dots };
}
