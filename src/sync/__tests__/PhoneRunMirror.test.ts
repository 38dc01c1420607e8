import { RunScript } from '../../../dev/synthetic/RunScript';
import { createShortRun, PairedDevices } from '../../../test/fakes/PairedDevices';
import { flushPromises } from '../../../test/support/launchPhone';

let devices;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
});

function getPhoneRun() {
  return devices.phone.runtime.liveRunStore.getState().run;
}

function getStatuses() {
  return [getPhoneRun(), devices.getWatchRun()].map((run) => run?.metrics.status);
}

/** Continues from the end of createShortRun. */
function continueRunning(durationS) {
  return devices.phone.playScript(new RunScript(240, 0).moveTo(240 + 4 * durationS, 0));
}

async function applyPhoneCommand(command) {
  await devices.phone.runtime.recorder.applyCommand(command);
  await flushPromises();
}

async function discardPhoneRun() {
  await applyPhoneCommand('finish');
  await devices.phone.runtime.finishStore.getState().discardRun();
  await flushPromises();
}

async function reconnectWatch() {
  await devices.setLinkStatus('reachable');
  await devices.advanceTime(1000);
}

test.each([{ kind: 'best' }, { kind: 'last' }, { kind: 'target', targetMs: 50_000 }])(
  'makes the watch race the $kind ghost',
  async (ghostChoice) => {
    const request = { mode: 'ghost', routeId: (await devices.buildRoute()).id, ghostChoice };
    await devices.phone.recordRun(createShortRun(3), request);
    await devices.phone.saveRun();
    await flushPromises();

    await devices.phone.recordRun(new RunScript().moveTo(20, 0), request);
    expect(devices.getWatchRun().plan.race.ghost).toEqual(getPhoneRun().plan.race.ghost);
    expect(devices.getWatchRun().plan.race.ghost.kind).toBe(ghostChoice.kind);
  },
);

test('lets a watch that becomes reachable later join the run', async () => {
  await devices.setLinkStatus('unreachable');
  await devices.phone.recordRun(createShortRun());
  expect(devices.getSyncState().isMirrorLinkLost).toBe(false);
  await devices.setLinkStatus('reachable');
  await continueRunning(5);
  expect(devices.getWatchRun().plan.runId).toBe(getPhoneRun().plan.runId);
});

test('does not start a discarded run again on a late liveStart', async () => {
  const startMessages = devices.interceptMessages(({ type }) => type === 'liveStart');
  await devices.phone.recordRun(createShortRun());
  await discardPhoneRun();
  await devices.deliverPackets(startMessages);
  expect(devices.getWatchRun()).toBeNull();
  expect(devices.getLibrary().runs).toEqual([]);
});

describe('during a mirrored run', () => {
  beforeEach(() => devices.phone.recordRun(createShortRun()));

  test('repeats a lost command at the next tick', async () => {
    devices.interceptMessages(({ type }) => type === 'liveCommand');
    await applyPhoneCommand('pause');
    await devices.stopIntercepting();
    expect(getStatuses()).toEqual(['paused', 'recording']);
    await devices.advanceTime(1000);
    expect(getStatuses()).toEqual(['paused', 'paused']);
  });

  test('ignores repeated and reordered commands and ticks', async () => {
    const packets = devices.recordPackets();
    await applyPhoneCommand('pause');
    await applyPhoneCommand('resume');
    await devices.deliverPackets(packets.toReversed());
    expect(getStatuses()).toEqual(['recording', 'recording']);
  });

  test('records on neither device after FINISH on the watch and a later PAUSE on the phone', async () => {
    await devices.setLinkStatus('unreachable');
    devices.watch.pressCommand('finish');
    await devices.advanceTime(5000);
    await applyPhoneCommand('pause');
    await reconnectWatch();
    expect(getStatuses()).toEqual(['paused', 'finishing']);
  });

  test('discards both copies on DISCARD', async () => {
    await discardPhoneRun();
    expect(devices.getWatchRun()).toBeNull();
    expect(devices.getLibrary().runs).toEqual([]);
  });

  test('leaves a copy over 60 s longer to the runner when the phone discarded its own', async () => {
    await devices.setLinkStatus('unreachable');
    await discardPhoneRun();
    await continueRunning(70);
    await reconnectWatch();
    expect(getStatuses()).toEqual([undefined, 'finishing']);
  });

  test('ends the watch’s copy of a saved run after the phone has restarted', async () => {
    await devices.setLinkStatus('unreachable');
    const { id, movingMs } = await devices.phone.saveRun();
    await devices.restartPhone();
    await continueRunning(70);
    await reconnectWatch();

    expect(devices.getWatchRun()).toBeNull();
    expect(devices.watch.storage.replica.get(id).payload.movingMs).toBe(movingMs);
  });

  test('does not recreate a deleted run whose watch copy ends later', async () => {
    const liveMessages = devices.interceptMessages(({ type }) => type.startsWith('live'));
    await devices.phone.runtime.library.deleteRun((await devices.phone.saveRun()).id);
    await continueRunning(10);
    await devices.deliverPackets(liveMessages);
    expect(devices.getWatchRun()).toBeNull();
    expect(devices.getLibrary().runs).toEqual([]);
  });

  test('keeps the watch recording through a crash of the phone, and rejoins it', async () => {
    await applyPhoneCommand('pause');
    await devices.restartPhone();
    await devices.advanceTime(5000);
    expect(getStatuses()).toEqual([undefined, 'paused']);

    const { drafts, resumeDraft } = devices.phone.runtime.recoveryStore.getState();
    await resumeDraft(drafts[0]);
    await devices.advanceTime(1000);
    expect(getStatuses()).toEqual(['recording', 'recording']);
  });

  test('keeps recording, with no lost link, after the watch drops its copy', async () => {
    devices.watch.closeRun();
    await continueRunning(20);
    expect(getStatuses()).toEqual(['recording', undefined]);
    expect(devices.getSyncState().isMirrorLinkLost).toBe(false);
  });
});
