import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import storedValues from '../fixtures/storage-v1.json';
import { flushPromises, getLibrary, launchPhone } from '../support/launchPhone';

// The fixture is what version 1 wrote to a phone. A later format must migrate it, not edit it.

let phone;

beforeEach(async () => {
  phone = await launchPhone({ keyValueStore: new MemoryKeyValueStore(storedValues) });
});

test('opens the route with its best', () => {
  expect(getLibrary(phone).routes).toMatchObject([
    { name: 'Canal 운하', attemptCount: 2, bestMs: 320_000 },
  ]);
});

test('opens each run with every sample', async () => {
  const { runs } = getLibrary(phone);
  const { loadRun } = phone.runtime.library;
  const [race, build] = await Promise.all(runs.map(({ id }) => loadRun(id)));

  expect([race.samples.length, build.samples.length]).toEqual([321, 401]);
  expect(race.samples.at(-1)).toEqual({
    t: 1_778_404_340_000,
    lat: 52.5216946,
    lon: 13.3619223,
    altM: 35,
    accuracyM: 5,
    hr: 150,
    cadence: 170,
    distM: 1595,
    movingMs: 320_000,
    segmentIndex: 1,
    pausedDistM: 5,
  });
});

test('gives each run the later fields, with its rides kept', () => {
  expect(getLibrary(phone).runs[0]).toMatchObject({
    trim: null,
    areRidesKept: true,
    attemptRange: null,
    distanceRace: null,
    anyPathRace: null,
    isIndoor: false,
    isCounted: true,
    original: null,
    unlinkedRace: null,
    commands: [],
    altitudeDatum: 'ellipsoid',
  });
});

test('gives the profile the later settings, and dates the earlier ones', () => {
  const [{ profile }] = JSON.parse(storedValues['profile/0']).data;

  expect(phone.runtime.getProfile()).toMatchObject({
    raceView: 'chase',
    mapFollowsRunner: false,
    cueInterval: 'oneUnit',
    recordOnWatch: true,
    changedAt: { units: profile.updatedAt },
  });
});

test('opens the tombstone', () => {
  expect(phone.runtime.database.runs.getAll().filter((row) => row.deleted)).toHaveLength(1);
});

test('opens the profile', () => {
  expect(phone.runtime.profileStore.getState().profile).toMatchObject({
    units: 'mi',
    liveStyle: 'trail',
    highestLevel: 2,
    equippedItemId: 'headband',
  });
});

test('opens the Draft with every sample', () => {
  expect(phone.runtime.recoveryStore.getState().drafts[0].samples).toHaveLength(401);
});

test("opens the watch's sync state", async () => {
  phone.services.watchLink.setStatus('unreachable');
  await flushPromises();

  expect(phone.runtime.syncStore.getState()).toMatchObject({
    queuedCount: 0,
    lastSyncAt: '2026-05-10T10:12:45.000Z',
  });
});
