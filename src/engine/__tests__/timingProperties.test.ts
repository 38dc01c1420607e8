import * as fc from 'fast-check';

import { generateEvents } from '../../../dev/synthetic/generateEvents';
import { createRacePlan, createRunPlan, recordRun } from '../../../dev/synthetic/plans';
import { RunScript } from '../../../dev/synthetic/RunScript';
import { getKeptRun } from '../samples/keptSamples';
import { computeSplits } from '../stats/splits';
import { expectWithin } from './assertions';

const OPTIONS = { seed: 20_270_108, numRuns: 40 };

const legArbitrary = fc.record({
  lengthM: fc.integer({ min: 150, max: 500 }),
  turnDeg: fc.integer({ min: -150, max: 150 }),
  speedPercent: fc.integer({ min: 70, max: 100 }),
});
const speedArbitrary = fc.constantFrom(0.8, 1.4, 2.5, 3.3, 4.4);

/** A stop before the leg, and the signal during it. */
const interruptedLegArbitrary = fc
  .tuple(
    legArbitrary,
    fc.constantFrom(0, 3, 20, 120),
    fc.constantFrom({}, {}, { accuracyM: 65 }, null),
  )
  .map(([leg, stopS, signal]) => ({ ...leg, stopS, signal }));

/** The legs of one runner, each at its percentage of that runner's speed. */
const createLegsArbitrary = (arbitrary) =>
  fc
    .tuple(fc.array(arbitrary, { minLength: 4, maxLength: 8 }), speedArbitrary)
    .map(([legs, speedMps]) =>
      legs.map((leg) => ({ ...leg, speedMps: (speedMps * leg.speedPercent) / 100 })),
    );

/** The first and last 10 s of each leg have a good signal. */
function generateLegEvents(legs, options = {}) {
  const script = new RunScript();
  let headingRad = 0;
  const spans = legs.map(({ lengthM, turnDeg, speedMps, stopS = 0, signal = {} }) => {
    const { x, y } = script.getPosition(Infinity);
    const startS = script.standStill(stopS).getDurationMs() / 1000;
    headingRad += (turnDeg * Math.PI) / 180;
    script.moveTo(x + lengthM * Math.cos(headingRad), y + lengthM * Math.sin(headingRad), speedMps);
    return { startS: startS + 10, endS: script.getDurationMs() / 1000 - 10, signal };
  });
  const overrideFix = (elapsedS) => {
    const span = spans.find(({ startS, endS }) => elapsedS > startS && elapsedS < endS);
    return span ? span.signal : {};
  };
  return generateEvents(script, { ...options, overrideFix });
}

const buildRace = (events, autoPause = true) =>
  createRacePlan(recordRun(createRunPlan({ mode: 'build', autoPause }), events));

test('a recording ties with itself', () => {
  const signalArbitrary = fc.record({
    intervalMs: fc.constantFrom(1000, 3000, 7000),
    noiseM: fc.nat(3),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(
      createLegsArbitrary(interruptedLegArbitrary),
      signalArbitrary,
      fc.boolean(),
      (legs, signal, autoPause) => {
        const events = generateLegEvents(legs, signal);
        const race = buildRace(events, autoPause);
        expect(recordRun(createRunPlan({ race, autoPause }), events)).toMatchObject({
          result: 'slower',
          raceMs: race.bestMs,
        });
      },
    ),
    OPTIONS,
  );
});

test('no kilometre is faster than the runner moved', () => {
  fc.assert(
    fc.property(
      createLegsArbitrary(interruptedLegArbitrary),
      speedArbitrary,
      fc.constantFrom(1000, 5000),
      (legs, speedMps, intervalMs) => {
        const events = generateLegEvents(
          legs.map((leg) => ({ ...leg, speedMps })),
          { intervalMs },
        );
        const splits = computeSplits(getKeptRun(recordRun(createRunPlan(), events)), 1000);
        const speedsMps = splits.map(({ distM, durationMs }) => (distM * 1000) / durationMs);
        expect(Math.max(...speedsMps)).toBeLessThanOrEqual(speedMps * 1.001);
      },
    ),
    OPTIONS,
  );
});

test('with auto-pause on, a stop of 10 s or more changes no race time by more than 2 s', () => {
  // A stop in the last 15 m of the route is the finish.
  const stopArbitrary = fc.record({
    legIndex: fc.nat(3),
    percent: fc.nat(89),
    stopS: fc.integer({ min: 10, max: 600 }),
  });
  fc.assert(
    fc.property(
      createLegsArbitrary(legArbitrary),
      stopArbitrary,
      (legs, { legIndex, percent, stopS }) => {
        const race = buildRace(generateLegEvents(legs));
        const stoppedLegs = legs.flatMap((leg, index) => {
          const lengthM = (leg.lengthM * percent) / 100;
          const rest = { ...leg, lengthM: leg.lengthM - lengthM, turnDeg: 0, stopS };
          return index === legIndex ? [{ ...leg, lengthM }, rest] : leg;
        });
        const { raceMs } = recordRun(createRunPlan({ race }), generateLegEvents(stoppedLegs));
        expectWithin(raceMs, race.bestMs, 2000);
      },
    ),
    OPTIONS,
  );
});
