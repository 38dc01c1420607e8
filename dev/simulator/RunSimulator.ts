import { millisecondsInSecond } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { createProjection } from '../../src/engine/geo/projection';
import { getRouteRace } from '../../src/engine/getRouteRace';
import { clamp } from '../../src/engine/interpolation';
import { Course } from '../../src/engine/race/Course';
import { simplifyRoute } from '../../src/engine/race/routeGeometry';
import { isRunActive } from '../../src/recorder/RunRecorder';
import type { Runtime } from '../../src/runtime/createRuntime';
import type { GeoPoint } from '../../src/types/geo';
import type { LiveRun } from '../../src/types/liveRun';
import { getUnitLengthM } from '../../src/utils/units';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  getSampleAltitudeM,
  SAMPLE_COURSES,
  type SampleCourseId,
} from '../sampleData/sampleCourses';
import { generateFixes } from '../synthetic/generateEvents';
import { RunScript } from '../synthetic/RunScript';
import type { SimulatedWatch } from '../watch/SimulatedWatch';

const STEP_MS = 1000;
const FRAME_MS = 200;
const OFF_COURSE_DISTANCE_M = 80;
const ACCURACIES_M = { good: 5, weak: 60 } as const;

interface SimulatorSettings {
  /** The course of every run but a route race, in which the runner follows the route. */
  courseId: SampleCourseId;
  paceSPerKm: number;
  /** Simulated seconds per real second during a run. */
  clockSpeed: number;
  movement: 'running' | 'standing' | 'offCourse' | 'backwards';
  signal: 'good' | 'weak' | 'lost';
}

function createSampleCourse(courseId: SampleCourseId): Course {
  const fixes = generateFixes(new RunScript().followPath(SAMPLE_COURSES[courseId].path));
  const geometry = simplifyRoute(fixes);
  if (!geometry) throw new RangeError(`The path of courseId "${courseId}" is too short`);
  return new Course(geometry);
}

/** A runner who waits at the start, runs the course after START, and stops at its end. */
export class RunSimulator {
  readonly settingsStore = createStore<SimulatorSettings>(() => ({
    courseId: 'park',
    paceSPerKm: 300,
    clockSpeed: 20,
    movement: 'running',
    signal: 'good',
  }));

  private course = createSampleCourse(this.settingsStore.getState().courseId);
  private offsetM = 0;
  /** The distance to the right of the course. */
  private lateralM = 0;
  private isActive = false;

  constructor(
    runtime: Runtime,
    private readonly services: Omit<FakeServices, 'keyValueStore'>,
    private readonly watch: SimulatedWatch,
  ) {
    const runStores = [runtime.liveRunStore, watch.runStore];
    const followActiveRun = (): void => {
      const run = runStores.map((store) => store.getState().run).find(isRunActive) ?? null;
      if (isRunActive(run) !== this.isActive) this.resetRunner(run);
    };
    for (const store of runStores) store.subscribe(followActiveRun);
  }

  /** Drives the simulated clock from real time. */
  startClock(): void {
    let pendingMs = 0;
    setInterval(() => {
      pendingMs += FRAME_MS * (this.isActive ? this.settingsStore.getState().clockSpeed : 1);
      this.simulateSeconds(Math.floor(pendingMs / STEP_MS));
      pendingMs %= STEP_MS;
    }, FRAME_MS);
  }

  /** Awaits nothing, so that the screens render once for all the fixes. */
  simulateSeconds(secondCount: number): void {
    const { signal } = this.settingsStore.getState();
    for (let index = 0; index < secondCount; index += 1) {
      this.services.clock.advanceTime(STEP_MS);
      if (signal !== 'lost') this.deliverFix(this.createFix(ACCURACIES_M[signal]));
      if (this.isActive) this.simulateRunner();
    }
  }

  private deliverFix(fix: GeoPoint): void {
    this.watch.addFix(fix);
    this.services.location.deliverFixes([fix]).catch(this.services.logError);
  }

  private resetRunner(run: LiveRun | null): void {
    const route = getRouteRace(run?.plan)?.route;
    this.isActive = run !== null;
    this.course = route
      ? new Course(route)
      : createSampleCourse(this.settingsStore.getState().courseId);
    // A recovered run continues where it was interrupted.
    this.offsetM = (route ? run?.metrics.race?.progressM : run?.metrics.distanceM) ?? 0;
    this.lateralM = 0;
  }

  private simulateRunner(): void {
    const { movement, paceSPerKm } = this.settingsStore.getState();
    const isStanding = movement === 'standing' || this.offsetM >= this.course.lengthM;
    const speedMps = isStanding ? 0 : getUnitLengthM('km') / paceSPerKm;
    this.services.stepCounter.speedMps = speedMps;
    this.services.heartRateMonitor.simulateMeasurement(speedMps);

    const stepM = (speedMps * STEP_MS) / millisecondsInSecond;
    const targetLateralM = movement === 'offCourse' ? OFF_COURSE_DISTANCE_M : 0;
    const lateralStepM = clamp(targetLateralM - this.lateralM, -stepM, stepM);
    this.lateralM += lateralStepM;
    const forwardStepM = (movement === 'backwards' ? -1 : 1) * (stepM - Math.abs(lateralStepM));
    this.offsetM = clamp(this.offsetM + forwardStepM, 0, this.course.lengthM);
  }

  private createFix(accuracyM: number): GeoPoint {
    const { course, offsetM, lateralM } = this;
    const projection = createProjection(course.getCoordinate(offsetM));
    // A long chord turns gradually, so a runner beside the course does not jump at its corners.
    const from = projection.toPlanar(course.getCoordinate(offsetM - OFF_COURSE_DISTANCE_M));
    const to = projection.toPlanar(course.getCoordinate(offsetM + OFF_COURSE_DISTANCE_M));
    const heading = Math.atan2(to.y - from.y, to.x - from.x);
    return {
      ...projection.toCoordinate({
        x: lateralM * Math.sin(heading),
        y: -lateralM * Math.cos(heading),
      }),
      t: this.services.clock.now(),
      altM: getSampleAltitudeM(offsetM),
      accuracyM,
    };
  }
}
