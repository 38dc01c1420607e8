import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { createRun, createSamples, START_TIME_MS } from '../../../test/support/factories';
import { createTimestamp } from '../../utils/timestamps';
import { Database } from '../Database';
import { SAMPLES_PER_CHUNK } from '../sampleChunks';

let keyValueStore;
let database;

function createDraft(samples) {
  return {
    runId: 'run-1',
    mode: 'ghost',
    startedAt: createTimestamp(START_TIME_MS),
    utcOffsetMinutes: 120,
    originDevice: 'phone',
    autoPause: true,
    race: {
      kind: 'route',
      routeId: 'route-1',
      ghost: { kind: 'target', runId: null, raceMs: 1_500_000 },
    },
    commands: [],
    samples,
    movingMs: samples.length * 1000,
    lastFlushAt: createTimestamp(START_TIME_MS + samples.length * 1000),
  };
}

function reopenDatabase() {
  database = new Database(keyValueStore);
  return database.load();
}

async function collectWrittenKeys(action) {
  const keys = [];
  keyValueStore.onWrite = (key) => keys.push(key);
  await action();
  return keys;
}

beforeEach(async () => {
  keyValueStore = new MemoryKeyValueStore();
  await reopenDatabase();
});

describe('runs', () => {
  test('a 24-hour run reopens with every sample', async () => {
    const run = createRun({ samples: createSamples(24 * 3600) });

    await database.runs.putRun(run);
    await reopenDatabase();

    expect(await database.runs.readRun(run.id)).toEqual(run);
  });

  test('a replacement that fails part-way leaves the earlier samples whole', async () => {
    const run = createRun({ sampleSource: 'import', samples: createSamples(500) });
    await database.runs.putRun(run);
    keyValueStore.onWrite = (key) => {
      if (key === 'runs/0') throw new Error('Disk full');
    };

    await expect(
      database.runs.putRun({ ...run, samples: createSamples(900).slice(7) }),
    ).rejects.toThrow();

    expect(await database.runs.readRun(run.id)).toEqual(run);
  });

  test('loading reads no samples', async () => {
    await database.runs.putRun(createRun());
    keyValueStore.onRead = jest.fn();

    await reopenDatabase();

    expect(keyValueStore.onRead.mock.calls).toEqual([['runs/0']]);
  });

  test('reading a run with a missing chunk names the key', async () => {
    await database.runs.putRun(createRun());
    await keyValueStore.removeItems(['samples/run-1/phone/0']);

    await expect(database.runs.readRun('run-1')).rejects.toThrow('samples/run-1/phone/0');
  });
});

describe('Drafts', () => {
  test.each([0, 1, SAMPLES_PER_CHUNK, 1000])(
    'one with %i samples reopens unchanged',
    async (count) => {
      const draft = createDraft(createSamples(count));

      await database.drafts.writeDraft(draft);

      expect(await reopenDatabase()).toEqual({
        drafts: [{ ...draft, isDamaged: false }],
        readErrors: [],
      });
    },
  );

  test('provisional samples reopen after the others', async () => {
    const samples = createSamples(370);

    await database.drafts.writeDraft(createDraft(samples.slice(0, 350)), samples.slice(350));

    expect((await reopenDatabase()).drafts[0].samples).toEqual(samples);
  });

  test('a flush does not rewrite full chunks', async () => {
    const samples = createSamples(1010);
    await database.drafts.writeDraft(createDraft(samples.slice(0, 1000)));

    const keys = await collectWrittenKeys(() => database.drafts.writeDraft(createDraft(samples)));

    expect(keys).toEqual(['drafts/run-1']);
  });

  test('a flush drops a first sample that the engine has replaced', async () => {
    const samples = createSamples(10);
    await database.drafts.writeDraft(createDraft(samples.slice(0, 1)));

    await database.drafts.writeDraft(createDraft(samples.slice(1)));

    expect((await reopenDatabase()).drafts[0].samples).toEqual(samples.slice(1));
  });

  test('saving a recovered Draft writes only its last chunk and the summary', async () => {
    await database.drafts.writeDraft(createDraft(createSamples(1000)));
    const [{ samples }] = (await reopenDatabase()).drafts;

    const keys = await collectWrittenKeys(() => database.runs.putRun(createRun({ samples })));

    expect(keys).toEqual(['samples/run-1/phone/2', 'runs/0']);
  });

  test('the Draft of a saved run is not offered for recovery', async () => {
    await database.drafts.writeDraft(createDraft(createSamples(100)));
    await database.runs.putRun(createRun());

    expect((await reopenDatabase()).drafts).toEqual([]);
  });

  test("a Draft is offered for recovery when only the watch's copy is saved", async () => {
    await database.drafts.writeDraft(createDraft(createSamples(100)));
    await database.runs.putRun(createRun({ sampleSource: 'watch' }));

    expect((await reopenDatabase()).drafts).toHaveLength(1);
  });
});

describe('removeUnusedValues', () => {
  test('removes the samples of a run whose summary was never written', async () => {
    await database.runs.putRun(createRun());
    await keyValueStore.removeItems(['runs/0']);
    await reopenDatabase();

    await database.removeUnusedValues();

    expect(keyValueStore.getSnapshot()).toEqual({});
  });

  test('removes the samples that a run of the same source replaced', async () => {
    await database.runs.putRun(createRun({ sampleSource: 'import' }));
    await database.runs.putRun(createRun({ sampleSource: 'import' }));

    await database.removeUnusedValues();

    expect(await keyValueStore.getAllKeys()).toEqual(['runs/0', 'samples/run-1/import.1/0']);
  });

  test.each([
    ['runs/0', () => database.runs.putRun(createRun())],
    ['drafts/run-1', () => database.drafts.writeDraft(createDraft(createSamples(1000)))],
  ])('keeps the samples that an unreadable %s refers to', async (key, writeSamples) => {
    await writeSamples();
    await keyValueStore.setItem(key, 'corrupt');
    const expectedSnapshot = keyValueStore.getSnapshot();
    await reopenDatabase();

    await database.removeUnusedValues();

    expect(keyValueStore.getSnapshot()).toEqual(expectedSnapshot);
  });
});
