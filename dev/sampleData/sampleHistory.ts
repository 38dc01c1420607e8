import { addDays, setHours, subWeeks } from 'date-fns';
import { createSourceAttempt, selectGhost } from '../../src/engine/history/attempts';
import type { Runtime } from '../../src/runtime/createRuntime';
import type { RunPlan } from '../../src/types/liveRun';
import type { Run, RunSummary } from '../../src/types/run';
import { createTimestamp, getUtcOffsetMinutes } from '../../src/utils/timestamps';
import { type CoursePath, repeatLaps } from '../synthetic/courses';
import { generateEvents } from '../synthetic/generateEvents';
import { createRandom } from '../synthetic/noise';
import { createRunPlan, recordRun } from '../synthetic/plans';
import { RunScript } from '../synthetic/RunScript';
import { getSampleAltitudeM, SAMPLE_COURSES, UNNAMED_PATH } from './sampleCourses';

interface Workout {
  /** A workout with a route name builds that route the first time and races it afterwards. */
  routeName: string | null;
  path: CoursePath;
  startMs: number;
  speedMps: number;
  fixIntervalMs: number;
}

function recordWorkout(workout: Workout, plan: Partial<RunPlan>): Run {
  const { path, startMs, speedMps, fixIntervalMs } = workout;
  const random = createRandom(startMs);
  const phase = 10 * random();
  const script = new RunScript();
  path.forEach(([eastM, northM], index) => {
    script.moveTo(
      eastM,
      northM,
      speedMps * (1 + 0.05 * Math.sin(phase + (9 * index) / path.length)),
    );
  });
  const events = generateEvents(script, {
    startMs,
    intervalMs: fixIntervalMs,
    noiseM: 1,
    seed: startMs,
    overrideFix: (elapsedS, distanceM) => ({
      altM: getSampleAltitudeM(distanceM),
      hr: Math.round(
        138 - 45 * Math.exp(-elapsedS / 90) + getSampleAltitudeM(distanceM + 250) / 2.5,
      ),
      cadence: Math.round(140 + 9 * speedMps + 3 * random()),
    }),
  });
  const times = {
    startedAt: createTimestamp(startMs),
    utcOffsetMinutes: getUtcOffsetMinutes(startMs),
  };
  return recordRun(createRunPlan({ ...times, ...plan }), events);
}

async function storeWorkouts(runtime: Runtime, workouts: readonly Workout[]): Promise<void> {
  const { library } = runtime;
  const attemptsByRouteName = new Map<string, RunSummary[]>();

  async function createAttempt(
    workout: Workout,
    name: string,
    attempts: RunSummary[],
  ): Promise<Run> {
    const runId = runtime.createId();
    const routeId = attempts.at(0)?.routeId;
    if (routeId) {
      const race = await library.loadRouteRacePlan(
        routeId,
        selectGhost(attempts, { kind: 'best' }),
      );
      return recordWorkout(workout, { runId, race });
    }
    const run = recordWorkout(workout, { runId, mode: 'build' });
    const route = await library.createRoute({ name, points: run.samples, sourceRunId: runId });
    if (!route) throw new RangeError(`The path of route "${name}" is too short`);
    return { ...run, ...createSourceAttempt(run, route) };
  }

  async function createRun(workout: Workout): Promise<Run> {
    if (workout.routeName === null) return recordWorkout(workout, { runId: runtime.createId() });
    const attempts = attemptsByRouteName.get(workout.routeName) ?? [];
    const run = await createAttempt(workout, workout.routeName, attempts);
    attemptsByRouteName.set(workout.routeName, [run, ...attempts]);
    return run;
  }

  for (const workout of workouts) await library.importRun(await createRun(workout));
  library.publishContents();
}

/** Adds three runs a week by a runner who is slowly getting faster. The last one was yesterday. */
export function loadSampleHistory(
  runtime: Runtime,
  weekCount: number,
  fixIntervalMs: number,
): Promise<void> {
  const { park, lake, river, track } = SAMPLE_COURSES;
  const random = createRandom(weekCount);
  const workouts = Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = setHours(subWeeks(runtime.clock.now(), weekCount - weekIndex), 7);
    const longCourse = weekIndex % 3 === 1 ? { name: null, path: UNNAMED_PATH } : river;
    const courses = [weekIndex % 2 === 0 ? track : park, longCourse, lake];
    return courses.map(({ name, path }, runIndex) => ({
      routeName: name,
      path,
      startMs: addDays(weekStart, 2 * runIndex + 2).getTime(),
      speedMps: 2.9 + 0.3 * (weekIndex / weekCount) + 0.2 * random(),
      fixIntervalMs,
    }));
  });
  return storeWorkouts(runtime, workouts.flat());
}

/** Adds the longest values that a screen must fit: a 40-character name, 100 km and 10 hours. */
export function loadExtremeHistory(runtime: Runtime): Promise<void> {
  const workouts = [2.6, 2.75].map((speedMps, index) => ({
    routeName: 'Twenty-One Laps of the Lake at Midsummer',
    path: repeatLaps(SAMPLE_COURSES.lake.path, 21),
    startMs: addDays(runtime.clock.now(), index - 2).getTime(),
    speedMps,
    fixIntervalMs: 5000,
  }));
  return storeWorkouts(runtime, workouts);
}
