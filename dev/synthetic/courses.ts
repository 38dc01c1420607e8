/** Metres east and north of the origin. */
type Waypoint = readonly [eastM: number, northM: number];
export type CoursePath = readonly Waypoint[];

const TRACK_RADIUS_M = 36.8;
const TRACK_STRAIGHT_M = 84.39;
const ARC_STEP_COUNT = 48;

/** Angles are in radians, counterclockwise from east. */
function createArc(
  [eastM, northM]: Waypoint,
  radiusM: number,
  fromAngle: number,
  toAngle: number,
): CoursePath {
  return Array.from({ length: ARC_STEP_COUNT + 1 }, (_, index) => {
    const angle = fromAngle + ((toAngle - fromAngle) * index) / ARC_STEP_COUNT;
    return [eastM + radiusM * Math.cos(angle), northM + radiusM * Math.sin(angle)];
  });
}

/** Every course in this file starts at the origin and heads east. */
export function createLine(lengthM: number): CoursePath {
  return [
    [0, 0],
    [lengthM, 0],
  ];
}

export function createLoop(widthM: number, heightM: number): CoursePath {
  return [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
    [0, 0],
  ];
}

/** The return leg lies separationM north of the outbound leg. */
export function createOutAndBack(legM: number, separationM: number): CoursePath {
  return createHairpins(2, legM, separationM);
}

export function createHairpins(legCount: number, legM: number, separationM: number): CoursePath {
  return Array.from({ length: legCount }, (_, index): CoursePath => {
    const leg: Waypoint[] = [
      [0, index * separationM],
      [legM, index * separationM],
    ];
    return index % 2 === 0 ? leg : leg.reverse();
  }).flat();
}

/** One lap of a 400 m running track. */
export function createTrack(): CoursePath {
  return [
    [0, 0],
    ...createArc([TRACK_STRAIGHT_M, TRACK_RADIUS_M], TRACK_RADIUS_M, -Math.PI / 2, Math.PI / 2),
    ...createArc([0, TRACK_RADIUS_M], TRACK_RADIUS_M, Math.PI / 2, 1.5 * Math.PI),
  ];
}

/** Two circles that touch at the origin, where both have the same direction. */
export function createFigureEight(radiusM: number): CoursePath {
  return [
    ...createArc([0, radiusM], radiusM, -Math.PI / 2, 1.5 * Math.PI),
    ...createArc([0, -radiusM], radiusM, Math.PI / 2, -1.5 * Math.PI),
  ];
}

export function repeatLaps(lap: CoursePath, lapCount: number): CoursePath {
  return Array.from({ length: lapCount }, () => lap).flat();
}
