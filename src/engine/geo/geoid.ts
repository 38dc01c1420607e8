import type { Coordinate, GeoPoint } from '../../types/geo';
import type { Run } from '../../types/run';
import { SAMPLE_SCALES } from '../../types/sample';
import { interpolateLinear } from '../interpolation';
import geoidGrid from './geoidGrid.json';

/** The EGM96 model. Rows run north from latitude -90, and columns east from longitude -180. */
const { stepDeg, heightsM } = geoidGrid;

/** Returns the height of sea level above the WGS 84 ellipsoid. */
function computeGeoidHeightM({ lat, lon }: Coordinate): number {
  const row = (lat + 90) / stepDeg;
  const column = (lon + 180) / stepDeg;
  const interpolateRow = (rowHeightsM: number[]): number =>
    interpolateLinear(rowHeightsM[Math.floor(column)], rowHeightsM[Math.ceil(column)], column % 1);
  return interpolateLinear(
    interpolateRow(heightsM[Math.floor(row)]),
    interpolateRow(heightsM[Math.ceil(row)]),
    row % 1,
  );
}

/** Converts altM from a height above the WGS 84 ellipsoid to one above sea level. */
export function convertPointToSeaLevel<Point extends GeoPoint>(point: Point): Point {
  if (point.altM === null) return point;
  const altM = point.altM - computeGeoidHeightM(point);
  return { ...point, altM: Math.round(altM * SAMPLE_SCALES.altM) / SAMPLE_SCALES.altM };
}

/** Returns the run as it is exported, with every altitude above sea level. */
export function convertRunToSeaLevel(run: Run): Run {
  if (run.altitudeDatum === 'seaLevel') return run;
  return { ...run, altitudeDatum: 'seaLevel', samples: run.samples.map(convertPointToSeaLevel) };
}
