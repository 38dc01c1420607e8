/** One value of a series that is plotted over distance. */
export interface SeriesPoint {
  distanceM: number;
  value: number;
}

/** Lines in increasing order of distance, none of them empty. Between two, there is no value. */
export type Series = readonly (readonly SeriesPoint[])[];

export interface ChartPoint {
  x: number;
  y: number;
}
