import {
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { displaceFixes, overrideFixes } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayCrashedRace, replayRace } from '../../__tests__/replay';

const LINE = createLine(5000);
const LINE_MS = 1_250_000;
const OUT_AND_BACK = createOutAndBack(1000, 4);
const TRACK_LAPS = repeatLaps(createTrack(), 5);

const followCourse = (course) => new RunScript().followPath(course);

describe('a signal gap', () => {
  test('adds its clock time when it is slower than the rest', () => {
    const script = new RunScript().moveTo(1000, 0).moveTo(2000, 0, 2).moveTo(5000, 0);
    expect(replayRace(LINE, script, overrideFixes(250, 750, null)).run.raceMs).toBe(1_500_000);
  });

  test('adds its clock time when it hides a turnaround', () => {
    const { run } = replayRace(
      OUT_AND_BACK,
      followCourse(OUT_AND_BACK),
      overrideFixes(170, 330, null),
    );
    expect(run.raceMs).toBe(501_000);
  });

  test('hides no lap on a track when the recorder writes nothing during a rest', () => {
    const script = followCourse(createTrack()).standStill(100).moveTo(60, 0);
    const signal = { intervalMs: 4000, ...overrideFixes(100, 200, null) };
    expectWithin(replayRace(TRACK_LAPS, script, signal).ticks.at(-1).progressM, 455, 10);
  });

  test('hides no turnaround when its weak fixes show a stop', () => {
    const script = new RunScript().moveTo(680, 0).standStill(160).moveTo(0, 0);
    const signal = overrideFixes(170, 330, { accuracyM: 65 });
    expect(replayRace(OUT_AND_BACK, script, signal).run.result).toBe('incomplete');
  });

  test.each([
    ['the average pace without steps', null, LINE_MS],
    ['its clock time with running steps', { accuracyM: -1, cadence: 180 }, 1_185_000],
  ])('that is a third faster than the runner takes %s', (_, overrides, expectedMs) => {
    const script = new RunScript().moveTo(1000, 0).moveTo(2060, 0, 5.3).moveTo(5000, 0);
    const { run } = replayRace(LINE, script, overrideFixes(250, 450, overrides));
    expectWithin(run.raceMs, expectedMs, 2000);
  });

  test('voids a race when the course in it, unlike its straight line, is too long to run', () => {
    const course = createLoop(1000, 200);
    const script = new RunScript().moveTo(400, 0).moveTo(400, 200, 2).moveTo(0, 200).moveTo(0, 0);
    expect(replayRace(course, script, overrideFixes(100, 200, null)).run.result).toBe('incomplete');
  });
});

describe('a crash', () => {
  test('adds its clock time when the runner ran on, also beyond 10%', () => {
    const script = new RunScript().moveTo(1000, 0).moveTo(1900, 0, 3).moveTo(5000, 0);
    expect(replayCrashedRace(LINE, script, 250, 550).run.raceMs).toBe(1_325_000);
  });

  test('adds no time when the runner waited', () => {
    const script = new RunScript().moveTo(1032, 0).standStill(300).moveTo(5000, 0);
    expect(replayCrashedRace(LINE, script, 250, 550).run.raceMs).toBe(LINE_MS);
  });

  test('during a manual pause is a part of that pause', () => {
    const script = new RunScript()
      .moveTo(1000, 0)
      .sendCommand('pause')
      .moveTo(1300, 0, 1)
      .moveTo(5000, 0);
    expect(replayCrashedRace(LINE, script, 260, 550).run.raceMs).toBe(LINE_MS);
  });

  test('adds only its time before the finish line', () => {
    expect(replayCrashedRace(LINE, new RunScript().moveTo(5500, 0), 1220, 1340).run.raceMs).toBe(
      LINE_MS,
    );
  });

  test('gains no time from faster travel beyond the finish line', () => {
    const script = new RunScript().moveTo(5000, 0).moveTo(7000, 0, 5);
    expect(replayCrashedRace(LINE, script, 1050, 1550).run.raceMs).toBe(LINE_MS);
  });

  test('does not finish a race that is resumed just before the line', () => {
    const course = repeatLaps(createLoop(120, 80), 5);
    const script = new RunScript().followPath(course.slice(0, -1)).moveTo(0, 40).moveTo(0, 0, 2);
    expect(replayCrashedRace(course, script, 410, 490).run.raceMs).toBe(510_000);
  });

  test('keeps a lap when jitter shortens the last step before it', () => {
    const signal = displaceFixes(109, 111, -3, 0);
    const { run } = replayCrashedRace(TRACK_LAPS, followCourse(TRACK_LAPS), 110, 210, signal);
    expectWithin(run.raceMs, 500_000, 1000);
  });

  test('keeps a lap when it ends just beyond a sharp corner', () => {
    const lap = [
      [0, 0],
      [130, 0],
      [120, 70],
      [0, 70],
      [0, 0],
    ];
    const course = repeatLaps(lap, 5);
    expect(replayCrashedRace(course, followCourse(course), 127, 233).run.raceMs).toBe(488_000);
  });

  test('voids a race when it hides a ride', () => {
    const script = new RunScript().moveTo(1000, 0).moveTo(4000, 0, 10).moveTo(5000, 0);
    expect(replayCrashedRace(LINE, script, 250, 550).run.incompleteReason).toBe('skipped');
  });

  test.each([100, 150, 200])('of %i s on a track keeps the laps in it', (durationS) => {
    const { run } = replayCrashedRace(TRACK_LAPS, followCourse(TRACK_LAPS), 110, 110 + durationS);
    expect(run.raceMs).toBe(500_000);
  });
});

describe('a ride', () => {
  const ride = (distanceM, speedMps) =>
    new RunScript().moveTo(1000, 0).moveTo(1000 + distanceM, 0, speedMps);

  test('to the end leaves a race incomplete', () => {
    expect(replayRace(LINE, ride(4000, 14).standStill(60)).run.incompleteReason).toBe('skipped');
  });

  test('makes the race incomplete while it lasts', () => {
    expect(replayRace(LINE, ride(4000, 14)).ticks[330]).toMatchObject({
      phase: 'incomplete',
      gapMs: null,
    });
  });

  test('of under a minute is estimated at the average pace', () => {
    expectWithin(replayRace(LINE, ride(420, 14).moveTo(5000, 0)).run.raceMs, LINE_MS, 2000);
  });
});

test('a receiver that catches up by 100 m changes no race time', () => {
  const getErrorM = (elapsedS) => ({ x: elapsedS < 500 ? -elapsedS / 5 : 0, y: 0 });
  expect(replayRace(LINE, followCourse(LINE), { getErrorM }).run.raceMs).toBe(LINE_MS);
});

test('a position error that lasts over the finish line gains no time', () => {
  const { run } = replayRace(LINE, followCourse(LINE), displaceFixes(1230, Infinity, 40, 0));
  expect(run.raceMs).toBe(LINE_MS);
});
