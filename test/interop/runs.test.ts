import { RunScript } from '../../dev/synthetic/RunScript';
import { testMirroredRuns } from '../support/testMirroredRuns';
import { SwiftPairedDevices } from './SwiftPairedDevices';
import { WatchHost } from './WatchHost';

const host = new WatchHost();

afterAll(() => host.closePipes());

function launchDevices() {
  return new SwiftPairedDevices(host).launchApps();
}

describe('a run started on the phone', () => testMirroredRuns(launchDevices));

test("the watch shows the phone's distance race", async () => {
  const devices = await launchDevices();
  const ghost = { kind: 'target', runId: null, raceMs: 300_000 };
  const race = { kind: 'distance', distanceM: 1000, ghost };

  await devices.phone.recordRun(new RunScript().moveTo(400, 0, 4), { mode: 'ghost', race });

  expect(devices.watch.getState().raceTexts).toEqual(['1K RACE', 'AHEAD +0:20']);
});

test('the watch races a chosen attempt as a target time', async () => {
  const devices = await launchDevices();
  const { id: routeId, bestRunId: runId, bestMs } = await devices.buildRoute();
  const request = { mode: 'ghost', routeId, ghostChoice: { kind: 'attempt', runId } };

  await devices.phone.recordRun(new RunScript().moveTo(100, 0, 5), request);

  expect(devices.getWatchRun().plan.race.ghost).toMatchObject({ kind: 'target', raceMs: bestMs });
});

test('a ride that the watch left out can be kept on the phone', async () => {
  const devices = await launchDevices();
  const runId = await devices.saveWatchRun(new RunScript().moveTo(300, 0, 3).moveTo(3300, 0, 15));
  expect(devices.getLibrary().runs[0].distanceM).toBeCloseTo(300, 0);

  await devices.phone.runtime.library.changeSampleSelection(runId, { areRidesKept: true });

  expect(devices.getLibrary().runs[0].distanceM).toBeCloseTo(3300, 0);
});
