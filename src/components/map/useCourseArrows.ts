import { useMemo } from 'react';
import { computeCumulativeDistancesM } from '../../engine/geo/distance';
import { createProjection, type PlanarPoint } from '../../engine/geo/projection';
import { interpolateTable } from '../../engine/interpolation';
import { ARROW_IDS, type MapMarker } from '../../services/map/TileMap';
import { ARROW_GRIDS } from '../../sprites/mapMarks';
import type { Coordinate } from '../../types/geo';
import { CENTER_ANCHOR, createMarkSprite } from './mapMarkers';

/** Asymmetric, so that the arrows of an out-and-back do not cover each other. */
const COURSE_FRACTIONS = [0.1, 0.33, 0.56, 0.79];
/** The distance between the arrows ahead of a runner whom the map follows. */
const ARROW_SPACING_M = 80;
/** An arrow points along the chord that reaches this many cells to each side. */
const CHORD_CELL_COUNT = 3;
const ARROW_SPRITES = ARROW_GRIDS.map(createMarkSprite);

/** The arrows start at firstOffsetM, or are spread over the whole course when it is null. */
type ArrowFactory = (firstOffsetM: number | null, metersPerCell: number) => MapMarker[];

/** Measures course once, and returns a function that creates the arrows along it. */
function createArrowFactory(course: readonly Coordinate[]): ArrowFactory {
  const projection = createProjection(course[0]);
  const path = course.map((coordinate) => projection.toPlanar(coordinate));
  const eastsM = path.map(({ x }) => x);
  const northsM = path.map(({ y }) => y);
  const offsetsM = computeCumulativeDistancesM(course);
  const lengthM = offsetsM[offsetsM.length - 1];
  const getPoint = (offsetM: number): PlanarPoint => ({
    x: interpolateTable(offsetsM, eastsM, offsetM),
    y: interpolateTable(offsetsM, northsM, offsetM),
  });

  return (firstOffsetM, metersPerCell) =>
    ARROW_IDS.flatMap((id, index) => {
      const offsetM =
        firstOffsetM === null
          ? COURSE_FRACTIONS[index] * lengthM
          : firstOffsetM + index * ARROW_SPACING_M;
      if (offsetM >= lengthM) return [];
      const from = getPoint(offsetM - CHORD_CELL_COUNT * metersPerCell);
      const to = getPoint(offsetM + CHORD_CELL_COUNT * metersPerCell);
      const turnFraction = 1 + Math.atan2(to.x - from.x, to.y - from.y) / (2 * Math.PI);
      const spriteIndex = Math.round(turnFraction * ARROW_SPRITES.length) % ARROW_SPRITES.length;
      const coordinate = projection.toCoordinate(getPoint(offsetM));
      return { id, coordinate, sprite: ARROW_SPRITES[spriteIndex], anchor: CENTER_ANCHOR };
    });
}

/** Returns markers that show the direction of course: just beyond progressM, or all along it. */
export function useCourseArrows(
  course: readonly Coordinate[] | undefined,
  progressM: number | null,
  metersPerCell = 0,
): MapMarker[] {
  const createArrows = useMemo(() => course && createArrowFactory(course), [course]);
  const firstOffsetM =
    progressM === null ? null : (Math.floor(progressM / ARROW_SPACING_M) + 1) * ARROW_SPACING_M;
  return useMemo(
    () => createArrows?.(firstOffsetM, metersPerCell) ?? [],
    [createArrows, firstOffsetM, metersPerCell],
  );
}
