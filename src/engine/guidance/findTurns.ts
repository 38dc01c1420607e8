import type { Coordinate } from '../../types/geo';
import type { Turn } from '../../types/guidance';
import { computeCumulativeDistancesM } from '../geo/distance';
import { computeDirection } from '../geo/planar';
import type { Course } from '../race/Course';
import { getCoursePoint } from './coursePoints';
import { computeAngleDeg } from './directions';

/** An angle is measured between chords of this length, so that GPS noise makes no turn. */
const CHORD_LENGTH_M = 25;
const MIN_TURN_ANGLE_DEG = 45;
const MIN_TURNAROUND_ANGLE_DEG = 150;
/** Vertices this close that turn to the same side are one bend. */
const MAX_BEND_SPACING_M = 30;

interface Bend {
  offsetM: number;
  angleDeg: number;
}

function measureBend(course: Course, offsetM: number): Bend {
  const vertex = getCoursePoint(course, offsetM);
  const angleDeg = computeAngleDeg(
    computeDirection(getCoursePoint(course, offsetM - CHORD_LENGTH_M), vertex),
    computeDirection(vertex, getCoursePoint(course, offsetM + CHORD_LENGTH_M)),
  );
  return { offsetM, angleDeg };
}

/** Keeps the sharpest vertex of each bend. */
function mergeBends(bends: readonly Bend[]): Bend[] {
  const mergedBends: Bend[] = [];
  for (const bend of bends) {
    const last = mergedBends.at(-1);
    const isSameBend =
      last && bend.offsetM - last.offsetM < MAX_BEND_SPACING_M && bend.angleDeg * last.angleDeg > 0;
    if (!isSameBend) mergedBends.push(bend);
    else if (Math.abs(bend.angleDeg) > Math.abs(last.angleDeg)) mergedBends.splice(-1, 1, bend);
  }
  return mergedBends;
}

function classifyTurn(angleDeg: number): Turn['direction'] {
  if (Math.abs(angleDeg) >= MIN_TURNAROUND_ANGLE_DEG) return 'around';
  return angleDeg > 0 ? 'right' : 'left';
}

/** Returns the turns of the course that was built from points, in running order. */
export function findTurns(course: Course, points: readonly Coordinate[]): Turn[] {
  const bends = computeCumulativeDistancesM(points)
    .filter((offsetM) => offsetM >= CHORD_LENGTH_M && offsetM <= course.lengthM - CHORD_LENGTH_M)
    .map((offsetM) => measureBend(course, offsetM))
    .filter(({ angleDeg }) => Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG);
  return mergeBends(bends).map(({ offsetM, angleDeg }) => ({
    offsetM,
    direction: classifyTurn(angleDeg),
  }));
}
