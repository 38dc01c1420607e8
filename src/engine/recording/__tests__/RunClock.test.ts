import {
  delayFixes,
  generateEvents,
  overrideFixes,
  shiftEvents,
  shiftFixTimes,
} from '../../../../dev/synthetic/generateEvents';
import { createCheckpoint } from '../../../../dev/synthetic/plans';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayEvents } from '../../__tests__/replay';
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

  test('for commands only', () => {
    const events = setClockBack(PAUSED_RUN, 50, HOUR_MS, (event) => event.command);
    expectLossWithin10S(events, PAUSED_RUN);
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
    ...delayFixes(batch, STEADY_RUN[index].t),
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
    events.splice(420, 0, ...delayFixes(events.splice(400, 60), STEADY_RUN[480].t));
    expect(replayEvents(events).run.movingMs).toBe(1_000_000);
  });
});

describe("a receiver's wrong clock is replaced by the phone's", () => {
  const shiftFrom = (events, index, shiftMs) => [
    ...events.slice(0, index),
    ...shiftFixTimes(events.slice(index), shiftMs),
  ];
  const expectSameRun = (events, expectedEvents) =>
    expect(replayEvents(events).run).toEqual(replayEvents(expectedEvents).run);

  test.each([120_000, -120_000, -1024 * 7 * 24 * HOUR_MS])('when it is off by %i ms', (shiftMs) => {
    expectSameRun(shiftFixTimes(PAUSED_RUN, shiftMs), PAUSED_RUN);
  });

  test.each([120_000, -120_000])('when it moves by %i ms during the run', (shiftMs) => {
    expectSameRun(shiftFrom(STEADY_RUN, 300, shiftMs), STEADY_RUN);
  });

  test('when it falls behind in a tunnel', () => {
    const events = generateEvents(new RunScript().moveTo(2000, 0), overrideFixes(100, 400, null));
    expectSameRun(shiftFrom(events, 101, -60_000), events);
  });

  test('when weak first fixes last longer than its error', () => {
    const events = generateEvents(
      new RunScript().moveTo(2000, 0),
      overrideFixes(-1, 130, { accuracyM: 60 }),
    );
    expectSameRun(shiftFixTimes(events, -120_000), events);
  });

  test('but one fix stamped an hour ahead is dropped', () => {
    const events = [...shiftFrom(STEADY_RUN.slice(0, 101), 100, HOUR_MS), ...STEADY_RUN.slice(101)];
    expectSameRun(
      events,
      STEADY_RUN.filter((_, index) => index !== 100),
    );
  });

  test('but a late batch after a tunnel keeps its times', () => {
    const events = generateEvents(new RunScript().moveTo(2000, 0), overrideFixes(100, 400, null));
    const batch = delayFixes(events.slice(101, 161), events[160].t);
    expectSameRun([...events.slice(0, 101), ...batch, ...events.slice(161)], events);
  });
});
