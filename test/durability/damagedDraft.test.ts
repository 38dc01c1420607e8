import { RunScript } from '../../dev/synthetic/RunScript';
import { SAMPLES_PER_CHUNK } from '../../src/storage/sampleChunks';
import { launchPhone, restartPhone } from '../support/launchPhone';
import { repeatForEachWrite, WRITE_FAULTS } from './writeFaults';

let recordingPhone;
let intactDraft;

const getDraft = (phone) => phone.runtime.recoveryStore.getState().drafts[0];
const listRemainingSamples = () =>
  intactDraft.samples.toSpliced(2 * SAMPLES_PER_CHUNK, SAMPLES_PER_CHUNK);

async function launchWithCorruptValue(key = `samples/${intactDraft.runId}/phone/2`) {
  const phone = await restartPhone(recordingPhone);
  await phone.services.keyValueStore.setItem(key, '{');
  return restartPhone(phone);
}

async function saveDraft(phone) {
  await phone.runtime.recoveryStore.getState().finishDraft(getDraft(phone));
  const { id } = await phone.saveRun();
  return (await restartPhone(phone)).runtime.library.loadRun(id);
}

beforeAll(async () => {
  recordingPhone = await launchPhone();
  await recordingPhone.recordRun(new RunScript().moveTo(12_000, 0));
  intactDraft = getDraft(await restartPhone(recordingPhone));
});

describe('with one corrupt chunk in a 50-minute Draft', () => {
  test('the other samples are saved', async () => {
    const run = await saveDraft(await launchWithCorruptValue());

    expect(run.samples).toEqual(listRemainingSamples());
  });

  test('the run keeps its distance', async () => {
    const run = await saveDraft(await launchWithCorruptValue());

    expect(run.distanceM).toBe(intactDraft.samples.at(-1).distM);
  });

  test.each(WRITE_FAULTS)('RESUME loses no other sample when any one write %s', (_, shouldFail) =>
    repeatForEachWrite(shouldFail, async (injectFault) => {
      const phone = await launchWithCorruptValue();
      injectFault(phone);
      await phone.runtime.recoveryStore.getState().resumeDraft(getDraft(phone));

      const run = await saveDraft(await restartPhone(phone));

      expect(run.samples).toEqual(listRemainingSamples());
    }),
  );
});

test('a Draft with a corrupt header is saved as a free run of its full chunks', async () => {
  const run = await saveDraft(await launchWithCorruptValue(`drafts/${intactDraft.runId}`));

  expect(run).toMatchObject({
    mode: 'free',
    samples: intactDraft.samples.slice(0, 8 * SAMPLES_PER_CHUNK),
  });
});
