import {
  DEFAULT_START_MS,
  generateEvents,
  overrideFixes,
} from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayEvents, replayScript } from '../../__tests__/replay';

const WEAK_FIX = { accuracyM: 65 };
const createTurnaround = () => new RunScript().moveTo(600, 0).moveTo(0, 0);

test('a gap keeps its time and its straight-line distance', () => {
  const script = new RunScript().moveTo(400, 0).moveTo(400, 400);
  const { run } = replayScript(script, overrideFixes(70, 140, null));
  expect(run.movingMs).toBe(200_000);
  expectWithin(run.distanceM, 280 + Math.hypot(120, 160) + 240, 0.1);
});

test('a gap that begins in an auto-pause keeps its time', () => {
  const script = new RunScript().moveTo(400, 0).standStill(20).moveTo(1600, 0);
  expect(replayScript(script, overrideFixes(120, 370, null)).run.movingMs).toBe(400_000);
});

test('a minute without fixes whose ends are 20 m apart is a rest', () => {
  const script = new RunScript()
    .moveTo(400, 0)
    .moveTo(420, 0, 1 / 3)
    .moveTo(820, 0);
  expect(replayScript(script, overrideFixes(100, 160, null)).run.movingMs).toBe(200_000);
});

describe('a gap that ends where it began', () => {
  test('is a stop when nothing else is known', () => {
    expect(replayScript(createTurnaround(), overrideFixes(100, 200, null)).run.movingMs).toBe(
      200_000,
    );
  });

  test('is moving when its weak fixes travel', () => {
    expect(replayScript(createTurnaround(), overrideFixes(100, 200, WEAK_FIX)).run.movingMs).toBe(
      300_000,
    );
  });

  test('is moving when it has steps', () => {
    const events = generateEvents(createTurnaround(), overrideFixes(100, 200, null));
    const { engine } = replayEvents(events.slice(0, 101));
    for (let second = 101; second < 200; second += 1) {
      engine.addCadence(110, DEFAULT_START_MS + second * 1000);
    }
    expect(replayEvents(events.slice(101), engine).run.movingMs).toBe(300_000);
  });
});

describe('weak fixes that stay in one place', () => {
  const visitShop = () => new RunScript().moveTo(400, 0).standStill(600).moveTo(800, 0);

  test('show AUTO-PAUSED', () => {
    expect(replayScript(visitShop(), overrideFixes(100, 700, WEAK_FIX)).ticks[400]).toMatchObject({
      status: 'autoPaused',
      movingMs: 100_000,
    });
  });

  test.each([
    [100, 200_000],
    [170, 800_000],
  ])('with a cadence of %i give a moving time of %i ms', (cadence, expectedMs) => {
    const signal = overrideFixes(100, 700, { ...WEAK_FIX, cadence });
    expect(replayScript(visitShop(), signal).run.movingMs).toBe(expectedMs);
  });

  test('are a stop within a gap that also travels', () => {
    const { run } = replayScript(visitShop(), overrideFixes(50, 750, WEAK_FIX));
    expectWithin(run.distanceM, 800, 1);
    expectWithin(run.movingMs, 200_000, 5000);
  });

  test.each([
    [
      'after START',
      new RunScript().standStill(300).moveTo(400, 0),
      overrideFixes(-1, 300, WEAK_FIX),
    ],
    [
      'before FINISH',
      new RunScript().moveTo(400, 0).standStill(300),
      overrideFixes(100, Infinity, WEAK_FIX),
    ],
  ])('are a stop %s', (_, script, signal) => {
    expect(replayScript(script, signal).run.movingMs).toBe(100_000);
  });
});
