import { DEFAULT_ORIGIN, generateEvents } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin, replayEvents, replayScript } from '../../__tests__/engineTestKit';

const runAndStop = (durationS) => new RunScript().moveTo(400, 0).standStill(durationS);
const hasAutoPaused = ({ ticks }) => ticks.some((tick) => tick.status === 'autoPaused');
/** After 110 s, every second fix is 2.2 m to the north. */
const addJitter = (elapsedS) =>
  elapsedS > 110 && elapsedS % 2 === 1 ? { lat: DEFAULT_ORIGIN.lat + 0.00002 } : {};

describe('auto-pause', () => {
  test('starts after 5 s at a standstill and is not backdated', () => {
    const { ticks, run } = replayScript(runAndStop(60));
    expect([ticks[104].status, ticks[105].status]).toEqual(['recording', 'autoPaused']);
    expect(run.movingMs).toBe(105_000);
  });

  test('ends after 3 s above 1 m/s and adds the line from the pause position', () => {
    const { ticks } = replayScript(runAndStop(60).moveTo(800, 0));
    expect([ticks[162].status, ticks[163].status]).toEqual(['autoPaused', 'recording']);
    expectWithin(ticks[163].distanceM - ticks[162].distanceM, 12, 0.05);
  });

  test('does not end at 0.8 m/s', () => {
    expect(replayScript(runAndStop(10).moveTo(440, 0, 0.8)).run.movingMs).toBe(105_000);
  });

  test('does not end on jitter', () => {
    expect(replayScript(runAndStop(60), { overrideFix: addJitter }).run.movingMs).toBe(105_000);
  });

  test('does not start at 0.6 m/s', () => {
    expect(hasAutoPaused(replayScript(new RunScript().moveTo(60, 0, 0.6)))).toBe(false);
  });

  test('does not start at a turnaround', () => {
    expect(hasAutoPaused(replayScript(new RunScript().moveTo(102, 0).moveTo(0, 0)))).toBe(false);
  });

  test('does not start because of a signal gap', () => {
    const overrideFix = (elapsedS) => (elapsedS > 100 && elapsedS < 160 ? null : {});
    expect(hasAutoPaused(replayScript(runAndStop(60).moveTo(800, 0), { overrideFix }))).toBe(false);
  });

  test('works with one fix in 10 s', () => {
    expect(replayScript(runAndStop(60).moveTo(800, 0), { intervalMs: 10_000 }).run.movingMs).toBe(
      200_000,
    );
  });

  test('when it is off, a standstill adds time but no distance', () => {
    const { run } = replayScript(runAndStop(300), { autoPause: false, overrideFix: addJitter });
    expect(run.movingMs).toBe(400_000);
    expectWithin(run.distanceM, 400, 0.1);
  });

  test('when it is off, a slow walk after a standstill adds distance', () => {
    expectWithin(
      replayScript(runAndStop(10).moveTo(600, 0, 0.8), { autoPause: false }).run.distanceM,
      600,
      15,
    );
  });
});

describe('manual pause', () => {
  const crossWhilePaused = (distanceM, speedMps) =>
    new RunScript()
      .moveTo(400, 0)
      .sendCommand('pause')
      .moveTo(400, distanceM, speedMps)
      .sendCommand('resume')
      .moveTo(800, distanceM);

  test('excludes its time and distance', () => {
    const { run } = replayScript(crossWhilePaused(100, 2));
    expect(run.movingMs).toBe(200_000);
    expectWithin(run.distanceM, 796, 0.1);
  });

  test('starts a new segment that records the paused distance', () => {
    const { run, ticks } = replayScript(crossWhilePaused(100, 2));
    expect(run.samples[101].segmentIndex).toBe(1);
    expectWithin(run.samples[101].pausedDistM, 102, 2);
    expect(ticks.at(-1).trail).toHaveLength(2);
  });

  test('continues at once after a ride faster than 12 m/s', () => {
    expectWithin(replayScript(crossWhilePaused(3000, 30)).run.distanceM, 798, 2);
  });

  test('is not ended by movement when it began during an auto-pause', () => {
    const { ticks } = replayScript(runAndStop(20).sendCommand('pause').moveTo(800, 0));
    expect(ticks.at(-2)).toMatchObject({ status: 'paused', movingMs: 105_000 });
  });

  test.each([
    ['PAUSE', ['pause']],
    ['PAUSE and RESUME', ['pause', 'resume']],
  ])('keeps the earlier fixes that are delivered after %s', (_, commands) => {
    const script = runAndStop(20).sendCommand('pause').standStill(10).sendCommand('resume');
    const overrideFix = (elapsedS) => (elapsedS === 120 || elapsedS === 130 ? null : {});
    const events = generateEvents(script.moveTo(800, 0), { overrideFix });
    const isEarly = (event, index) => index < 30 || commands.includes(event.command);
    const lateEvents = events.filter((event, index) => !isEarly(event, index));
    expect(replayEvents([...events.filter(isEarly), ...lateEvents]).run).toEqual(
      replayEvents(events).run,
    );
  });

  test('excludes its fixes when they are delivered after RESUME', () => {
    const events = generateEvents(crossWhilePaused(100, 2));
    const resumeIndex = events.findIndex((event) => event.command === 'resume');
    events.splice(resumeIndex - 20, 0, ...events.splice(resumeIndex, 1));
    expectWithin(replayEvents(events).run.distanceM, 800, 0.1);
  });
});

describe('commands', () => {
  test('RESUME is ignored unless the run is manually paused', () => {
    expect(replayScript(runAndStop(20).sendCommand('resume')).ticks.at(-2).status).toBe(
      'autoPaused',
    );
  });

  test.each([NaN, 1e300, -1])('a command with the time %p applies at the last event', (t) => {
    const events = [...generateEvents(runAndStop(0)).slice(0, -1), { t, command: 'finish' }];
    expect(replayEvents(events).run.movingMs).toBe(100_000);
  });

  test('nothing changes after FINISH', () => {
    const script = runAndStop(0)
      .sendCommand('finish')
      .sendCommand('pause')
      .sendCommand('resume')
      .moveTo(800, 0);
    expect(replayScript(script).run).toEqual(replayScript(runAndStop(0)).run);
  });
});
