import { type CoursePath, createTrack, repeatLaps } from '../synthetic/courses';

const WAYPOINT_COUNT = 120;

/** Samples curve from 0 to 1, and moves it so that it starts at the origin. */
function createCurve(curve: (fraction: number) => [number, number]): CoursePath {
  const [startEastM, startNorthM] = curve(0);
  return Array.from({ length: WAYPOINT_COUNT + 1 }, (_, index) => {
    const [eastM, northM] = curve(index / WAYPOINT_COUNT);
    return [eastM - startEastM, northM - startNorthM];
  });
}

function createIrregularLoop(radiusM: number, phase: number): CoursePath {
  return createCurve((fraction) => {
    const angle = 2 * Math.PI * fraction;
    const scale = 1 + 0.18 * Math.sin(3 * angle + phase) + 0.07 * Math.sin(5 * angle + 2 * phase);
    return [1.25 * radiusM * scale * Math.cos(angle), 0.8 * radiusM * scale * Math.sin(angle)];
  });
}

function createWindingOutAndBack(lengthM: number): CoursePath {
  const outboundPath = createCurve((fraction) => [
    lengthM * fraction,
    lengthM * (0.5 * fraction + 0.08 * Math.sin(11 * fraction)),
  ]);
  return [...outboundPath, ...[...outboundPath].reverse()];
}

const LAKE_PATH = createIrregularLoop(700, 2.2);
const RIVER_PATH = createWindingOutAndBack(4200);
/** For ANY PATH: the start of the river course, new ground, then most of the lake. */
const MIXED_PATH = [...RIVER_PATH.slice(0, 18), ...LAKE_PATH.slice(25)];

/** Invented courses that share one start. */
export const SAMPLE_COURSES = {
  park: { name: 'Park Loop', path: createIrregularLoop(170, 0.6) },
  lake: { name: 'Lake 5K', path: LAKE_PATH },
  river: { name: 'Sunday River', path: RIVER_PATH },
  track: { name: 'Track', path: repeatLaps(createTrack(), 8) },
  mix: { name: 'River and Lake', path: MIXED_PATH },
} as const;

/** The sample history repeats it without making it a route, so that it is found. */
export const UNNAMED_PATH = [...createIrregularLoop(880, 4.1)].reverse();

export type SampleCourseId = keyof typeof SAMPLE_COURSES;

/** Rolling hills, as a function of the distance along any course. */
export function getSampleAltitudeM(distanceM: number): number {
  return 40 + 14 * Math.sin(distanceM / 520) + 5 * Math.sin(distanceM / 170);
}
