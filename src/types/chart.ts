/** One value of a series that is plotted over distance. */
export interface SeriesPoint {
  distanceM: number;
  value: number;
}
