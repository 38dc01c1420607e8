import { createLine, createLoop } from '../../../../dev/synthetic/courses';
import { generateEvents, overrideFixes } from '../../../../dev/synthetic/generateEvents';
import {
  createCourseRacePlan,
  createRacePlan,
  createRunPlan,
  recordRun,
} from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayRace, replayScript } from '../../__tests__/replay';
import { createEvenPaceTimeline } from '../ghostTimeline';
import { determineRaceResult } from '../raceResult';

const LINE = createLine(1000);
const LOOP = createLoop(300, 200);

describe('the time of a build', () => {
  const recordBuild = (script, { autoPause = true, ...signal } = {}) =>
    recordRun(createRunPlan({ mode: 'build', autoPause }), generateEvents(script, signal));

  test.each([true, false])('excludes standing at both ends when autoPause is %p', (autoPause) => {
    const script = new RunScript().standStill(20).followPath(LINE).standStill(20);
    expect(createRacePlan(recordBuild(script, { autoPause })).bestMs).toBe(250_000);
  });

  test('includes an estimate for what was covered while paused', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .sendCommand('pause')
      .moveTo(480, 0)
      .sendCommand('resume')
      .moveTo(1000, 0);
    expect(createRacePlan(recordBuild(script)).bestMs).toBe(250_000);
  });

  test('is its moving time, also when the first fix is late', () => {
    const run = recordBuild(new RunScript().followPath(LINE), overrideFixes(-1, 10, null));
    expect([run.movingMs, createRacePlan(run).bestMs]).toEqual([240_000, 240_000]);
  });
});

describe('result', () => {
  test.each([
    [299_999, 300_000, 'newBest'],
    [300_000, 300_000, 'slower'],
    [300_000, null, 'newBest'],
    [null, null, 'incomplete'],
  ])('of raceMs %p against bestMs %p is %s', (raceMs, bestMs, expected) => {
    expect(determineRaceResult(raceMs, bestMs)).toBe(expected);
  });

  test('of a repeat of the build run is a tie', () => {
    expect(replayRace(LOOP, new RunScript().followPath(LOOP, 10 / 3)).run).toMatchObject({
      raceMs: 300_000,
      result: 'slower',
    });
  });

  test('of a repeat of a build run with a slow climb after a stop has no gap', () => {
    const script = new RunScript()
      .moveTo(400, 0)
      .standStill(10)
      .moveTo(700, 0, 0.8)
      .moveTo(1000, 0);
    const race = createRacePlan(replayScript(script).run);
    const gapsMs = replayRace(LINE, script, { race }).ticks.map((tick) => tick.gapMs);
    expectWithin(gapsMs.at(-40), 0, 500);
    expectWithin(gapsMs.at(-1), 0, 500);
  });

  test('is judged against the best, whichever ghost is raced', () => {
    const ghost = {
      kind: 'target',
      runId: null,
      raceMs: 200_000,
      timeline: createEvenPaceTimeline(1000, 200_000),
    };
    const race = { ...createCourseRacePlan(LINE), ghost };
    expect(replayRace(LINE, new RunScript().followPath(LINE), { race }).run).toMatchObject({
      result: 'newBest',
      routeId: race.route.id,
      previousBestMs: 300_000,
      ghostKind: 'target',
      ghostRunId: null,
      ghostMs: 200_000,
    });
  });
});
