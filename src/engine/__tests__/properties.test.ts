import * as fc from 'fast-check';

import {
  createFigureEight,
  createLine,
  createLoop,
  createOutAndBack,
  repeatLaps,
} from '../../../dev/synthetic/courses';
import { generateEvents, shiftEvents } from '../../../dev/synthetic/generateEvents';
import {
  createCheckpoint,
  createCourseRacePlan,
  createRunPlan,
} from '../../../dev/synthetic/plans';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { SAMPLE_SCALES } from '../../types/sample';
import { evaluateAttempt } from '../race/evaluateAttempt';
import { createGhostTimeline } from '../race/ghostTimeline';
import { RunEngine } from '../RunEngine';
import { selectKeptSamples } from '../samples/keptSamples';
import { computeRunSeries } from '../stats/series';
import { computeSplits } from '../stats/splits';
import { computeSum } from './assertions';
import { replayEvents } from './replay';

const OPTIONS = { seed: 20_260_601, numRuns: 60 };
const COURSES = [
  createLine(300),
  repeatLaps(createLoop(60, 40), 3),
  createOutAndBack(300, 3),
  createFigureEight(40),
];
const RACES = COURSES.map((course) => createCourseRacePlan(course));

const runArbitrary = fc
  .record({
    courseIndex: fc.nat(COURSES.length - 1),
    speedMps: fc.integer({ min: 2, max: 6 }),
    warmUpM: fc.nat(80),
    autoPause: fc.boolean(),
    intervalMs: fc.constantFrom(500, 1000, 3000, 8000),
    noiseM: fc.nat(5),
    seed: fc.nat(),
  })
  .map(({ courseIndex, speedMps, warmUpM, autoPause, ...signal }) => ({
    plan: createRunPlan({ autoPause, race: RACES[courseIndex] }),
    events: generateEvents(
      new RunScript(-warmUpM, 0).followPath(COURSES[courseIndex], speedMps),
      signal,
    ),
  }));

/** Each fault replaces the events from some index onwards. */
const faultArbitrary = fc.oneof(
  fc
    .constantFrom('pause', 'resume', 'finish')
    .map((command) => (events) => [{ t: events[0].t, command }, ...events]),
  fc
    .nat(20)
    .map((count) => (events) => [
      { t: events[0].t, command: 'pause' },
      ...events.slice(0, count),
      { t: (events[count] ?? events[0]).t, command: 'resume' },
      ...events.slice(count),
    ]),
  fc
    .tuple(
      fc.constantFrom('t', 'lat', 'lon', 'altM', 'accuracyM', 'hr', 'cadence'),
      fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -0, 45)),
    )
    .map(([field, value]) => (events) => [{ ...events[0], [field]: value }, ...events.slice(1)]),
  fc
    .integer({ min: -4_000_000, max: 100_000 })
    .map((shiftMs) => (events) => shiftEvents(events, shiftMs)),
  fc.nat(40).map((count) => (events) => events.slice(Math.min(count, events.length - 1))),
  fc.nat(40).map((count) => (events) => [...events.slice(0, count), ...events]),
  fc
    .nat(40)
    .map((count) => (events) => [...events.slice(0, count).reverse(), ...events.slice(count)]),
);

const faultyRunArbitrary = fc
  .tuple(runArbitrary, fc.array(fc.tuple(fc.nat(), faultArbitrary), { maxLength: 8 }))
  .map(([{ plan, events }, faults]) => ({
    plan,
    events: faults.reduce((current, [position, applyFault]) => {
      const index = position % current.length;
      return [...current.slice(0, index), ...applyFault(current.slice(index))];
    }, events),
  }));

function assertForEveryRun(assertReplay) {
  fc.assert(
    fc.property(faultyRunArbitrary, ({ plan, events }) => {
      assertReplay({ plan, ...replayEvents(events, new RunEngine(plan)) });
    }),
    OPTIONS,
  );
}

function hasOnlyFiniteNumbers(value) {
  if (typeof value === 'number') return Number.isFinite(value);
  return (
    value === null || typeof value !== 'object' || Object.values(value).every(hasOnlyFiniteNumbers)
  );
}

function expectNonDecreasing(values) {
  expect(values).toEqual([...values].sort((left, right) => left - right));
}

test('every reported number is finite', () => {
  assertForEveryRun(({ ticks, run }) => {
    const metrics = ticks.map((tick) => ({ ...tick, trail: null }));
    expect(
      hasOnlyFiniteNumbers([metrics, run, computeSplits(run, 100), computeRunSeries(run.samples)]),
    ).toBe(true);
  });
});

test('progress never decreases', () => {
  assertForEveryRun(({ ticks }) =>
    expectNonDecreasing(ticks.map((tick) => tick.race.courseProgress)),
  );
});

test('samples have increasing times and non-decreasing totals', () => {
  assertForEveryRun(({ run: { samples } }) => {
    expect(new Set(samples.map((sample) => sample.t)).size).toBe(samples.length);
    for (const field of ['t', 'distM', 'movingMs', 'segmentIndex', 'pausedDistM']) {
      expectNonDecreasing(samples.map((sample) => sample[field]));
    }
  });
});

test('samples survive storage as scaled integers', () => {
  assertForEveryRun(({ run }) => {
    for (const [field, scale] of Object.entries(SAMPLE_SCALES)) {
      const values = run.samples.map((sample) => sample[field]).filter((value) => value !== null);
      const stored = JSON.stringify(values.map((value) => Math.round(value * scale)));
      expect(JSON.parse(stored).map((integer) => integer / scale)).toEqual(values);
    }
  });
});

test('splits sum to the totals', () => {
  assertForEveryRun(({ run }) => {
    const splits = computeSplits(run, 100);
    expect(computeSum(splits.map((split) => split.distM))).toBeCloseTo(run.distanceM, 6);
    expect(computeSum(splits.map((split) => split.durationMs))).toBe(run.movingMs);
  });
});

test('a restore from the samples reproduces the race', () => {
  assertForEveryRun(({ plan, engine, run }) => {
    const endedAtMs = Date.parse(run.endedAt);
    engine.applyCommand('finish', endedAtMs);
    const restored = new RunEngine(plan, createCheckpoint(engine, endedAtMs));
    restored.finishAtCheckpoint();
    const getRace = (instance) => ({
      ...instance.getMetrics(endedAtMs).race,
      distanceToStartM: null,
    });
    expect(getRace(restored)).toEqual(getRace(engine));
    expect(restored.buildRun('phone')).toEqual(engine.buildRun('phone'));
  });
});

test('a live race has the result that its stored samples give', () => {
  assertForEveryRun(({ plan, run }) => {
    fc.pre(run.commands.at(-1)?.command === 'finish');
    expect(run).toMatchObject(evaluateAttempt(plan.race.route, selectKeptSamples(run)));
  });
});

test("the gap at the finish is the ghost's raceMs minus the runner's", () => {
  assertForEveryRun(({ plan, ticks, run }) => {
    fc.pre(run.raceMs !== null);
    expect(ticks.at(-1).race.gapMs).toBe(plan.race.ghost.raceMs - run.raceMs);
  });
});

test("a ghost timeline never decreases and ends at the route's length and raceMs", () => {
  assertForEveryRun(({ plan: { race }, run }) => {
    fc.pre(run.raceMs !== null);
    const { progressM, timeMs } = createGhostTimeline(race.route, run.samples, run.raceMs);
    expectNonDecreasing(progressM);
    expectNonDecreasing(timeMs);
    expect([progressM.at(-1), timeMs.at(-1)]).toEqual([race.route.lengthM, run.raceMs]);
  });
});
