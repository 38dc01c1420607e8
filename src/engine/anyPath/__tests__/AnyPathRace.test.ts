import * as fc from 'fast-check';
import {
  createFigureEight,
  createHairpins,
  createLine,
  createLoop,
  createOutAndBack,
  createTrack,
  repeatLaps,
} from '../../../../dev/synthetic/courses';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { followPath } from '../../../../test/support/syntheticRuns';
import { expectWithin } from '../../__tests__/assertions';
import { computeDistanceM } from '../../geo/distance';
import { GHOST_SPEED_MPS, raceAnyPath } from './raceAnyPath';

const LINE = createLine(2000);
/** 1 km. */
const LOOP = createLoop(300, 200);

function createGhost(path = LINE) {
  return followPath(path, GHOST_SPEED_MPS);
}

describe('the gap', () => {
  test('covers the whole of a repeated path', () => {
    const { result } = raceAnyPath([createGhost()], followPath(LINE));

    expectWithin(result.gapMs, 100_000, 1000);
    expectWithin(result.racedM, 2000, 10);
  });

  test.each([
    ['a right angle', 1000, 500],
    ['45°', 1400, 400],
  ])('holds on new ground, and turning off at %s costs nothing', (_, eastM, northM) => {
    const { ticks } = raceAnyPath(
      [createGhost()],
      new RunScript().moveTo(1000, 0).moveTo(eastM, northM),
    );

    expect(ticks.at(-1).phase).toBe('newGround');
    expectWithin(ticks.at(-1).gapMs, 50_000, 1000);
  });

  test('continues from one earlier run to the next', () => {
    const earlierScripts = [
      createGhost(createLine(1000)),
      new RunScript(1000, 0).moveTo(1000, 1000, 5),
    ];
    const { result, getTickAt } = raceAnyPath(
      earlierScripts,
      new RunScript().moveTo(1000, 0).moveTo(1000, 1000),
    );

    expectWithin(getTickAt(1000).gapMs, 50_000, 1000);
    expectWithin(result.gapMs, 0, 1500);
  });

  test('does not gain the 12 s that turning back 25 m early saves', () => {
    const { result } = raceAnyPath(
      [followPath(createOutAndBack(1000, 4))],
      followPath(createOutAndBack(975, 4)),
    );

    expectWithin(result.gapMs, 0, 4000);
  });

  test('gains nothing from moving during a pause', () => {
    const script = new RunScript()
      .moveTo(500, 0)
      .sendCommand('pause')
      .moveTo(515, 0, 1)
      .sendCommand('resume')
      .moveTo(2000, 0);

    expectWithin(raceAnyPath([followPath(LINE)], script).result.gapMs, 0, 500);
  });

  test('ignores the stops of both runs', () => {
    const earlierScript = new RunScript().moveTo(500, 0).standStill(90).moveTo(2000, 0);
    const script = new RunScript().moveTo(1200, 0).standStill(30).moveTo(2000, 0);

    expectWithin(raceAnyPath([earlierScript], script).result.gapMs, 0, 2000);
  });
});

describe('the ghost', () => {
  test.each([
    ['in the opposite direction', new RunScript(2000, 0).moveTo(0, 0)],
    ['on a parallel street', new RunScript(0, 60).moveTo(2000, 60)],
    ['at a crossing', new RunScript(700, -300).moveTo(1300, 300)],
    ['for a walk', followPath(LINE, 1.4)],
  ])('does not appear %s', (_, script) => {
    expect(raceAnyPath([createGhost()], script).result).toMatchObject({ gapMs: null, racedM: 0 });
  });

  test('becomes a newer run where that joins the path', () => {
    const newerScript = new RunScript(1000, 500).moveTo(1000, 0).moveTo(2000, 0);
    const { getTickAt } = raceAnyPath([createGhost(), newerScript], followPath(LINE));

    expect([getTickAt(900).ghostIndex, getTickAt(1200).ghostIndex]).toEqual([0, 1]);
  });

  test('is an old run on a path that the newest 50 did not take', () => {
    const earlierScripts = [createGhost(createLine(4000)), ...Array(50).fill(createGhost(LOOP))];
    const { getTickAt } = raceAnyPath(earlierScripts, followPath(createLine(4000)), {
      intervalMs: 5000,
    });

    expect(getTickAt(2000).ghostIndex).toBe(0);
  });

  test('appears soon after a walk to its path', () => {
    const script = new RunScript(-1000, 0).moveTo(0, 0, 1.3).moveTo(2000, 0);

    expect(raceAnyPath([createGhost()], script).result.racedM).toBeGreaterThan(1950);
  });

  test('stays through a warm-up that its run walked too', () => {
    const script = new RunScript().moveTo(500, 0, 1.4).moveTo(3000, 0);

    expectWithin(raceAnyPath([script], script).result.racedM, 3000, 10);
  });

  test('of a walk leaves when the runner starts to run', () => {
    const script = new RunScript().moveTo(1000, 0, 1.4).moveTo(2000, 0);

    expect(raceAnyPath([followPath(LINE, 1.4)], script).getTickAt(1100).phase).toBe('newGround');
  });

  test.each([
    { lat: -33.9, lon: 151.2 },
    { lat: 69.6, lon: -133 },
    { lat: 0, lon: 179.995 },
  ])('stays from the first 40 m on at %j', (origin) => {
    const { ticks } = raceAnyPath([createGhost()], followPath(LINE), { origin });

    expect(ticks.slice(10).filter(({ phase }) => phase !== 'racing')).toEqual([]);
  });

  test('runs the same lap as the runner', () => {
    const earlierScript = followPath(LOOP, 3).followPath(LOOP, 4).followPath(LOOP, 5);
    const { result } = raceAnyPath([earlierScript], followPath(repeatLaps(LOOP, 3)));

    expectWithin(result.gapMs, 33_300, 2000);
  });

  test('stays through more laps than it ran, from another gate', () => {
    const otherGateLoop = [...LOOP.slice(2), ...LOOP.slice(1, 3)];
    const { ticks } = raceAnyPath([createGhost(LOOP)], followPath(repeatLaps(otherGateLoop, 3)));

    expect(ticks.slice(20).filter(({ phase }) => phase !== 'racing')).toEqual([]);
  });

  test.each([
    ['paused', (script) => script.sendCommand('pause').moveTo(1500, 0).sendCommand('resume')],
    ['riding', (script) => script.moveTo(1500, 0, 11)],
  ])('is absent where its run was %s', (_, addMiddle) => {
    const earlierScript = addMiddle(new RunScript().moveTo(500, 0)).moveTo(2000, 0);

    expectWithin(raceAnyPath([earlierScript], followPath(LINE)).result.racedM, 1000, 50);
  });

  test('is as far behind on its path as the gap says', () => {
    const { samples, ticks } = raceAnyPath([createGhost()], followPath(createLine(1200)));
    const { gapM, position } = ticks.at(-1).pathGhost;

    expectWithin(gapM, 200, 5);
    expectWithin(computeDistanceM(samples[0], position), 1000, 10);
  });
});

test('noisy and sparse recordings of one run tie, and have a ghost nearly all the way', () => {
  const signalArbitrary = fc.record({
    intervalMs: fc.constantFrom(1000, 3000, 7000),
    noiseM: fc.integer({ min: 0, max: 5 }),
    seed: fc.nat(),
  });
  const pathArbitrary = fc.constantFrom(
    repeatLaps(LOOP, 2),
    repeatLaps(createTrack(), 5),
    createOutAndBack(1000, 3),
    createHairpins(8, 250, 20),
    createFigureEight(150),
  );
  fc.assert(
    fc.property(pathArbitrary, signalArbitrary, signalArbitrary, (path, signal, earlierSignal) => {
      const { result, samples } = raceAnyPath(
        [followPath(path)],
        followPath(path),
        signal,
        earlierSignal,
      );

      expect(result.racedM / samples.at(-1).distM).toBeGreaterThan(0.9);
      expectWithin(result.gapMs, 0, 12_000);
    }),
    { seed: 20_260_601, numRuns: 100 },
  );
});
