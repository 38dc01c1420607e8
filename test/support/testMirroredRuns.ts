import { RunScript } from '../../dev/synthetic/RunScript';

/** Declares the tests that both the simulated watch and the Swift core must pass. */
export function testMirroredRuns(launchDevices) {
  let devices;

  beforeEach(async () => {
    devices = await launchDevices();
  });

  function moveEast(fromM, toM, speedMps = 3) {
    return devices.phone.playScript(new RunScript(fromM, 0).moveTo(toM, 0, speedMps));
  }

  async function startRun(request = { mode: 'free' }) {
    await devices.phone.runtime.liveRunStore.getState().startRun(request);
    await devices.advanceTime(0);
    expect(devices.getWatchRun()).not.toBeNull();
  }

  function pressOnPhone(command) {
    return devices.phone.runtime.recorder.applyCommand(command);
  }

  async function reconnectWatch() {
    await devices.setLinkStatus('reachable');
    await devices.advanceTime(1000);
  }

  /** Resolves to the newest run, once the watch has saved and sent its copy. */
  async function syncCopies() {
    await reconnectWatch();
    expect(devices.getWatchRun()).toBeNull();
    return devices.getLibrary().runs[0];
  }

  function getStatuses() {
    const phoneRun = devices.phone.runtime.liveRunStore.getState().run;
    return [phoneRun.metrics.status, devices.getWatchRun().metrics.status];
  }

  test('keeps a new best although the watch missed a PAUSE', async () => {
    const route = await devices.phone.buildRoute(new RunScript().moveTo(1000, 0, 2.8), 'Park');
    await syncCopies();
    const speedMps = 1000 / 331;
    await startRun({ mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } });
    await moveEast(0, 500, speedMps);

    await devices.setLinkStatus('unreachable');
    await pressOnPhone('pause');
    await devices.phone.playScript(new RunScript(500, 0).moveTo(500, 77, 1.4).moveTo(500, 0, 1.4));
    await pressOnPhone('resume');
    await devices.setLinkStatus('reachable');
    await moveEast(500, 1000, speedMps);
    await devices.phone.saveRun();

    expect(await syncCopies()).toMatchObject({ result: 'newBest', raceMs: 331_000 });
  });

  test('keeps the distance, in the health store too, although the watch missed FINISH', async () => {
    await devices.phone.runtime.healthStore.getState().setAutoExport(true);
    await startRun();
    await moveEast(0, 1000);

    await devices.setLinkStatus('unreachable');
    const { id } = await devices.phone.saveRun();
    await moveEast(1000, 1420, 1.4);

    expect((await syncCopies()).distanceM).toBeCloseTo(1000, 0);
    expect(devices.phone.services.healthExporter.runsById.get(id).distanceM).toBeCloseTo(1000, 0);
  });

  test("keeps the whole run although the phone's battery ran out", async () => {
    await startRun();
    await moveEast(0, 300);

    await devices.setLinkStatus('unreachable');
    await devices.restartPhone();
    await moveEast(300, 900);
    const { drafts, finishDraft } = devices.phone.runtime.recoveryStore.getState();
    await finishDraft(drafts[0]);
    await devices.phone.saveRun();

    expect((await syncCopies()).distanceM).toBeCloseTo(900, 0);
  });

  test('keeps the whole run although the phone was left behind', async () => {
    await startRun();

    await devices.setLinkStatus('unreachable');
    await devices.phone.services.location.stopTracking();
    await moveEast(0, 900);
    await reconnectWatch();
    await devices.phone.saveRun();

    expect((await syncCopies()).distanceM).toBeCloseTo(900, 0);
  });

  test.each([
    ['phone', pressOnPhone],
    ['watch', (command) => devices.watch.pressCommand(command)],
  ])('continues on both devices after FINISH and RESUME on the %s', async (_, pressCommand) => {
    await startRun();
    await pressCommand('finish');
    await devices.advanceTime(2000);
    expect(getStatuses()).toEqual(['finishing', 'finishing']);

    await pressCommand('resume');
    await devices.advanceTime(2000);

    expect(getStatuses()).toEqual(['recording', 'recording']);
  });
}
