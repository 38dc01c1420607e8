import type { Coordinate } from '../../types/geo';
import type { Turn } from '../../types/guidance';
import { computeCumulativeDistancesM } from '../geo/distance';
import { computeDirection, computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { Course } from '../race/Course';
import { findParallelPass } from './coursePoints';
import { computeAngleDeg } from './directions';

/** An angle is measured between chords of this length, so that GPS noise makes no turn. */
const CHORD_LENGTH_M = 25;
const MIN_TURN_ANGLE_DEG = 60;
const MIN_SHARP_ANGLE_DEG = 120;
/** Vertices this close that turn to the same side are one corner. */
const MAX_CORNER_LENGTH_M = 30;
/** Two passes this close are on the same path. */
const SAME_PATH_WIDTH_M = 20;
/** This far from its corner, the legs of a switchback have separated and a turnaround's have not. */
const TURNAROUND_LEG_LENGTH_M = 100;

interface Corner {
  offsetM: number;
  angleDeg: number;
}

function getChordDirection(course: Course, fromM: number): PlanarPoint {
  const to = course.getPoint(fromM + CHORD_LENGTH_M);
  return computeDirection(course.getPoint(fromM), to);
}

function measureCorner(course: Course, offsetM: number): Corner {
  const incoming = getChordDirection(course, offsetM - CHORD_LENGTH_M);
  return { offsetM, angleDeg: computeAngleDeg(incoming, getChordDirection(course, offsetM)) };
}

/** Keeps the sharpest vertex of each corner. */
function mergeCorners(corners: readonly Corner[]): Corner[] {
  const merged: Corner[] = [];
  for (const corner of corners) {
    const last = merged.at(-1);
    const isSameCorner =
      last &&
      corner.offsetM - last.offsetM < MAX_CORNER_LENGTH_M &&
      corner.angleDeg * last.angleDeg > 0;
    if (!isSameCorner) merged.push(corner);
    else if (Math.abs(corner.angleDeg) > Math.abs(last.angleDeg)) merged.splice(-1, 1, corner);
  }
  return merged;
}

/** Whether an earlier lap entered and left the corner in the same way. */
function isRepeated(course: Course, { offsetM }: Corner): boolean {
  const toM = offsetM - TURNAROUND_LEG_LENGTH_M;
  return [offsetM - CHORD_LENGTH_M, offsetM + CHORD_LENGTH_M].every((chordOffsetM) => {
    const query = { point: course.getPoint(chordOffsetM), fromM: 0, toM };
    const heading = getChordDirection(course, chordOffsetM);
    const pass = findParallelPass(course, query, heading);
    return pass !== null && pass.lateralM <= SAME_PATH_WIDTH_M;
  });
}

function classifyTurn(course: Course, { offsetM, angleDeg }: Corner): Turn['direction'] {
  if (Math.abs(angleDeg) < MIN_SHARP_ANGLE_DEG) return angleDeg > 0 ? 'right' : 'left';
  const separationM = computePlanarDistanceM(
    course.getPoint(offsetM - TURNAROUND_LEG_LENGTH_M),
    course.getPoint(offsetM + TURNAROUND_LEG_LENGTH_M),
  );
  if (separationM <= SAME_PATH_WIDTH_M) return 'around';
  return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
}

/** Returns the turns of the course that was built from points, in running order. */
export function findTurns(course: Course, points: readonly Coordinate[]): Turn[] {
  const corners = computeCumulativeDistancesM(points)
    .filter((offsetM) => offsetM >= CHORD_LENGTH_M && offsetM <= course.lengthM - CHORD_LENGTH_M)
    .map((offsetM) => measureCorner(course, offsetM))
    .filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);
  return mergeCorners(corners)
    .filter((corner) => !isRepeated(course, corner))
    .map((corner) => ({ offsetM: corner.offsetM, direction: classifyTurn(course, corner) }));
}
