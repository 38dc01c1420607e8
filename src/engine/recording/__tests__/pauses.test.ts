import {
  DEFAULT_ORIGIN,
  delayFixes,
  generateEvents,
} from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayEvents, replayScript } from '../../__tests__/replay';

const runAndStop = (durationS) => new RunScript().moveTo(400, 0).standStill(durationS);
const hasAutoPaused = ({ ticks }) => ticks.some((tick) => tick.status === 'autoPaused');
/** After 110 s, every second fix is 2.2 m to the north. */
const addJitter = (elapsedS) =>
  elapsedS > 110 && elapsedS % 2 === 1 ? { lat: DEFAULT_ORIGIN.lat + 0.00002 } : {};

describe('auto-pause', () => {
  test('appears after 5 s at a standstill', () => {
    const { ticks } = replayScript(runAndStop(60));
    expect([ticks[104].status, ticks[105].status]).toEqual(['recording', 'autoPaused']);
  });

  test('goes after 3 s above 1 m/s', () => {
    const { ticks } = replayScript(runAndStop(60).moveTo(800, 0, 1.2));
    expect([ticks[162].status, ticks[163].status]).toEqual(['autoPaused', 'recording']);
  });

  test('is backdated to when the runner stopped and set off', () => {
    expect(replayScript(runAndStop(60).moveTo(800, 0)).run.movingMs).toBe(200_000);
  });

  test.each([0.8, 0.4])('gives a departure at %d m/s its distance and time', (speedMps) => {
    const { run } = replayScript(runAndStop(20).moveTo(600, 0, speedMps));
    expectWithin(run.distanceM, 600, 1);
    expectWithin(run.movingMs, 100_000 + 200_000 / speedMps, 1000);
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'keeps the time of a climb at 0.43 m/s under noise, seed %i',
    (seed) => {
      const script = new RunScript().moveTo(400, 0).moveTo(830, 0, 0.43).moveTo(1230, 0);
      expectWithin(replayScript(script, { noiseM: 2, seed }).run.movingMs, 1_200_000, 2000);
    },
  );

  test('finds a wait in one long interval of a recorder that writes every 12 m', () => {
    const script = new RunScript().moveTo(390, 0).standStill(27).moveTo(792, 0);
    const overrideFix = (elapsedS) => (elapsedS > 96 && elapsedS < 126 ? null : {});
    const { run } = replayScript(script, { intervalMs: 3000, overrideFix });
    expectWithin(run.movingMs, 198_000, 3000);
  });

  test('does not end on jitter', () => {
    expect(replayScript(runAndStop(60), { overrideFix: addJitter }).run.movingMs).toBe(100_000);
  });

  test('keeps half an hour of GPS drift out of the moving time', () => {
    const { run } = replayScript(runAndStop(1800).moveTo(800, 0), { noiseM: 4 });
    expectWithin(run.movingMs, 200_000, 5000);
  });

  test('leaves out 3 s of standing after START and before FINISH', () => {
    const script = new RunScript().standStill(3).moveTo(400, 0).standStill(3);
    expect(replayScript(script).run.movingMs).toBe(100_000);
  });

  test('gives back the time of a position that froze and caught up', () => {
    const getErrorM = (elapsedS) => ({
      x: elapsedS > 100 && elapsedS <= 110 ? 400 - 4 * elapsedS : 0,
      y: 0,
    });
    const { run } = replayScript(new RunScript().moveTo(800, 0), { getErrorM });
    expectWithin(run.distanceM, 800, 1);
    expectWithin(run.movingMs, 200_000, 100);
  });

  test('keeps the time of a turnaround midway between two fixes', () => {
    const script = new RunScript().moveTo(50, 0).moveTo(0, 0);
    expect(replayScript(script, { intervalMs: 5000 }).run.movingMs).toBe(25_000);
  });

  test('does not start at 0.6 m/s', () => {
    expect(hasAutoPaused(replayScript(new RunScript().moveTo(60, 0, 0.6)))).toBe(false);
  });

  test('does not start at a turnaround', () => {
    expect(hasAutoPaused(replayScript(new RunScript().moveTo(102, 0).moveTo(0, 0)))).toBe(false);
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

  test('keeps the distance after a ride faster than 12 m/s', () => {
    expectWithin(replayScript(crossWhilePaused(3000, 30)).run.distanceM, 796, 1);
  });

  test('is not ended by movement when it began during an auto-pause', () => {
    const { ticks } = replayScript(runAndStop(20).sendCommand('pause').moveTo(800, 0));
    expect(ticks.at(-2)).toMatchObject({ status: 'paused', movingMs: 100_000 });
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

  test('PAUSE and later fixes change nothing after FINISH', () => {
    const script = runAndStop(0).sendCommand('finish').sendCommand('pause').moveTo(800, 0);
    expect(replayScript(script).run).toEqual(replayScript(runAndStop(0)).run);
  });

  test('RESUME turns FINISH into a manual pause', () => {
    const interruptWith = (command) =>
      replayScript(
        runAndStop(0).sendCommand(command).moveTo(440, 0).sendCommand('resume').moveTo(800, 0),
      ).run.samples;
    expect(interruptWith('finish')).toEqual(interruptWith('pause'));
  });

  test('fixes from before FINISH count when they arrive after it', () => {
    const events = generateEvents(runAndStop(20).moveTo(430, 0, 1.5));
    const finish = events.at(-1);
    const lateFixes = delayFixes(events.slice(90, -1), finish.t + 500);
    expect(replayEvents([...events.slice(0, 90), finish, ...lateFixes]).run).toEqual(
      replayEvents(events).run,
    );
  });

  test('a run lists the commands that applied', () => {
    const script = runAndStop(0).sendCommand('resume').sendCommand('pause').sendCommand('pause');
    expect(replayScript(script).run.commands.map(({ command }) => command)).toEqual([
      'pause',
      'finish',
    ]);
  });
});
