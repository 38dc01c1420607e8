import { RunScript } from '../../../dev/synthetic/RunScript';
import { launchPhone, restartPhone } from '../../../test/support/launchPhone';

let phone;
let draft;
let metricsAtLastFlush;

const getRecoveryState = () => phone.runtime.recoveryStore.getState();
const getMetrics = () => phone.runtime.liveRunStore.getState().run.metrics;

beforeEach(async () => {
  phone = await launchPhone();
  phone.services.clock.areTimersSuspended = true;
  const route = await phone.buildRoute(new RunScript().moveTo(3000, 0, 3), 'Canal');
  const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
  await phone.recordRun(new RunScript().moveTo(1792, 0, 4), request);
  metricsAtLastFlush = getMetrics();

  phone = await restartPhone(phone);
  phone.services.clock.advanceTime(600_000);
  [draft] = getRecoveryState().drafts;
});

test('a resumed race keeps its progress and gap', async () => {
  await getRecoveryState().resumeDraft(draft);

  expect(getMetrics().race).toEqual(metricsAtLastFlush.race);
});

test('a resumed run counts no distance across the crash', async () => {
  await getRecoveryState().resumeDraft(draft);
  await phone.playScript(new RunScript(1832, 0).moveTo(1932, 0));

  expect(getMetrics().distanceM - metricsAtLastFlush.distanceM).toBeCloseTo(100, 0);
});

test('a finished Draft ends at its last flush', async () => {
  await getRecoveryState().finishDraft(draft);

  expect(phone.runtime.finishStore.getState().finishedRun).toMatchObject({
    endedAt: draft.lastFlushAt,
    movingMs: 448_000,
  });
});

test('a finished Draft that is not saved keeps its end time', async () => {
  await getRecoveryState().finishDraft(draft);
  phone = await restartPhone(phone);

  expect(getRecoveryState().drafts[0].lastFlushAt).toBe(draft.lastFlushAt);
});

test('the Draft stays on offer when tracking cannot start', async () => {
  phone.services.location.permissions.foreground = 'denied';

  await expect(getRecoveryState().resumeDraft(draft)).rejects.toThrow('denied');

  expect(getRecoveryState().drafts).toEqual([draft]);
});

test('a discarded Draft is not offered again', async () => {
  await getRecoveryState().discardDraft(draft);
  phone = await restartPhone(phone);

  expect(getRecoveryState().drafts).toEqual([]);
});
