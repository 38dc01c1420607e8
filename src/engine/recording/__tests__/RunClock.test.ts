import { generateEvents, shiftEvents } from '../../../../dev/synthetic/generateEvents';
import { createCheckpoint } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin, replayEvents } from '../../__tests__/engineTestKit';
import { RunEngine } from '../../RunEngine';

const HOUR_MS = 3_600_000;
const STEADY_RUN = generateEvents(new RunScript().moveTo(4000, 0));
/** Paused from second 100 to second 160. */
const PAUSED_RUN = generateEvents(
  new RunScript()
    .moveTo(400, 0)
    .sendCommand('pause')
    .standStill(60)
    .sendCommand('resume')
    .moveTo(800, 0),
);

function setClockBack(events, firstIndex, durationMs, isAffected = (_event) => true) {
  return events.map((event, index) =>
    index >= firstIndex && isAffected(event) ? { ...event, t: event.t - durationMs } : event,
  );
}

function expectLossWithin10S(events, originalEvents) {
  const { run } = replayEvents(events);
  const expected = replayEvents(originalEvents).run;
  expectWithin(run.movingMs, expected.movingMs, 10_000);
  expectWithin(run.distanceM, expected.distanceM, 40);
}

describe('a clock that is set back costs at most 10 s', () => {
  test.each([3000, 20_000, 300_000, HOUR_MS])('by %i ms while recording', (durationMs) => {
    expectLossWithin10S(setClockBack(STEADY_RUN, 500, durationMs), STEADY_RUN);
  });

  test.each([
    ['before', 50],
    ['during', 130],
    ['at the end of', 162],
  ])('%s a manual pause', (_, firstIndex) => {
    expectLossWithin10S(setClockBack(PAUSED_RUN, firstIndex, HOUR_MS), PAUSED_RUN);
  });

  test.each([
    ['fixes', (event) => !event.command],
    ['commands', (event) => event.command],
  ])('for %s only', (_, isAffected) => {
    expectLossWithin10S(setClockBack(PAUSED_RUN, 50, HOUR_MS, isAffected), PAUSED_RUN);
  });

  test('twice', () => {
    expectLossWithin10S(
      setClockBack(setClockBack(STEADY_RUN, 200, HOUR_MS), 600, HOUR_MS),
      STEADY_RUN,
    );
  });

  test('and later corrected', () => {
    expectLossWithin10S(
      setClockBack(setClockBack(STEADY_RUN, 200, HOUR_MS), 600, -HOUR_MS),
      STEADY_RUN,
    );
  });

  test('with one fix in 10 s', () => {
    const events = generateEvents(new RunScript().moveTo(4000, 0), { intervalMs: 10_000 });
    expectLossWithin10S(setClockBack(events, 50, HOUR_MS), events);
  });

  test('between a crash and RESUME', () => {
    const { engine } = replayEvents(STEADY_RUN.slice(0, 501));
    const crashMs = STEADY_RUN[500].t;
    const restored = new RunEngine(engine.plan, createCheckpoint(engine, crashMs));
    const { run } = replayEvents(
      shiftEvents([{ t: crashMs, command: 'resume' }, ...STEADY_RUN.slice(501)], -HOUR_MS),
      restored,
    );
    expect(run.movingMs).toBe(1_000_000);
    expectWithin(run.distanceM, 3996, 0.5);
  });
});

describe('old fixes do not rebase the clock', () => {
  const insertAt = (index, batch) => [
    ...STEADY_RUN.slice(0, index),
    ...batch,
    ...STEADY_RUN.slice(index),
  ];

  test.each([
    ['a re-delivered batch', insertAt(500, STEADY_RUN.slice(440, 500))],
    ['a re-delivery of the whole run', insertAt(900, STEADY_RUN.slice(0, 900))],
    ['a batch cached before START', insertAt(3, shiftEvents(STEADY_RUN.slice(0, 30), -60_000))],
    [
      'four consecutive old fixes',
      insertAt(500, shiftEvents(STEADY_RUN.slice(500, 504), -HOUR_MS)),
    ],
    [
      'old fixes between current ones',
      STEADY_RUN.flatMap((event) => [event, ...shiftEvents([event], -HOUR_MS)]),
    ],
  ])('%s', (_, events) => {
    expect(replayEvents(events).run).toEqual(replayEvents(STEADY_RUN).run);
  });

  test('a batch that arrives after its successor', () => {
    const events = [...STEADY_RUN];
    events.splice(420, 0, ...events.splice(400, 60));
    expect(replayEvents(events).run.movingMs).toBe(1_000_000);
  });
});
