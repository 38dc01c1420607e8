import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { RunScript } from '../../dev/synthetic/RunScript';
import { createRun, createSamples } from '../support/factories';
import { flushPromises, launchPhone } from '../support/launchPhone';

const CORRUPT_VALUE = '{"version":1,"da';
const INTACT_COUNTS = { runCount: 51, routeCount: 2, draftCount: 1 };

let snapshot;

beforeAll(async () => {
  const phone = await launchPhone();
  const { saveRun, createRoute } = phone.runtime.library;
  for (let index = 0; index < INTACT_COUNTS.runCount; index += 1) {
    await saveRun(createRun({ id: `run-${index}` }));
  }
  for (const name of ['Canal', 'Hill']) {
    await createRoute({ name, points: createSamples(100), sourceRunId: null });
  }
  await phone.recordRun(new RunScript().moveTo(100, 0));
  snapshot = phone.services.keyValueStore.getSnapshot();
});

describe.each([
  ['runs/0', { runCount: 1 }],
  ['runs/1', { runCount: 50 }],
  ['samples/run-7/', { runCount: 50 }],
  ['routes/0', { routeCount: 1 }],
  ['drafts/', { draftCount: 0 }],
  ['profile/0', {}],
])('with a corrupt value at %s', (keyPrefix, expectedChanges) => {
  let phone;
  let corruptSnapshot;

  beforeEach(async () => {
    const corruptKey = Object.keys(snapshot).find((key) => key.startsWith(keyPrefix));
    corruptSnapshot = { ...snapshot, [corruptKey]: CORRUPT_VALUE };
    phone = await launchPhone({ keyValueStore: new MemoryKeyValueStore(corruptSnapshot) });
    await flushPromises();
  });

  test('every other record opens', async () => {
    const { runs, routes } = phone.runtime.libraryStore.getState();
    const { loadRun } = phone.runtime.library;
    const results = await Promise.allSettled(runs.map(({ id }) => loadRun(id)));

    expect({
      runCount: results.filter(({ status }) => status === 'fulfilled').length,
      routeCount: routes.length,
      draftCount: phone.runtime.recoveryStore.getState().drafts.length,
    }).toEqual({ ...INTACT_COUNTS, ...expectedChanges });
  });

  test('the launch changes no stored value', () => {
    expect(phone.services.keyValueStore.getSnapshot()).toMatchObject(corruptSnapshot);
  });
});
