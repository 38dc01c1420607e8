import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { interpolateGhostTimeMs } from '../../race/ghostTimeline';
import { retimeRoutelessRace } from '../../retimeRoutelessRace';
import { AnyPathRace } from '../AnyPathRace';
import { createAnyPathTimelines } from '../anyPathTimelines';
import { GHOST_SPEED_MPS, raceAnyPath } from './raceAnyPath';

// The runner gains 100 s over 2 km, then runs 1 km of new ground.
const { plan, samples, ticks, result } = raceAnyPath(
  [new RunScript().moveTo(2000, 0, GHOST_SPEED_MPS)],
  new RunScript().moveTo(3000, 0),
);

function createRace(racePlan, addedSamples) {
  const race = new AnyPathRace(racePlan);
  for (const sample of addedSamples) race.addSample(sample);
  return race;
}

function retimeResult(anyPathRace, keptSamples) {
  return retimeRoutelessRace({ anyPathRace, distanceRace: null }, keptSamples).anyPathRace;
}

describe('an interrupted race', () => {
  const flushedSamples = samples.slice(0, 251);
  const { checkpoint } = createRace(plan, flushedSamples).getReference();

  test('has the same gap before any ghost is loaded', () => {
    const race = createRace({ checkpoint, ghostSource: { getTracks: () => [] } }, flushedSamples);

    expect(race.getResult().anyPathRace.gapMs).toBe(ticks[250].gapMs);
  });

  test('counts no stretch twice when it continues', () => {
    const { anyPathRace } = createRace({ ...plan, checkpoint }, samples).getResult();

    expectWithin(anyPathRace.gapMs, result.gapMs - 500, 500);
    expectWithin(anyPathRace.racedM, result.racedM - 10, 10);
  });
});

describe('a trim', () => {
  test('keeps the gap and the distance of the kept part', () => {
    const { gapMs, racedM } = retimeResult(result, samples.slice(250));

    expectWithin(gapMs, 50_000, 1000);
    expectWithin(racedM, 1000, 15);
  });

  test('is undone exactly', () => {
    expect(retimeResult(retimeResult(result, samples.slice(250)), samples)).toEqual(result);
  });
});

describe('the timelines', () => {
  const { runner, ghost, newGround } = createAnyPathTimelines(result, samples);

  test('give the gap at each distance', () => {
    const gapMs = interpolateGhostTimeMs(ghost, 1000) - interpolateGhostTimeMs(runner, 1000);

    expectWithin(gapMs, 50_000, 1000);
  });

  test('locate the new ground', () => {
    expect(newGround).toEqual([{ fromM: expect.closeTo(2000, -2), toM: expect.closeTo(3000, -2) }]);
  });
});
