import { RunScript } from '../../../dev/synthetic/RunScript';
import { PairedDevices } from '../../../test/fakes/PairedDevices';

const ANY_PATH = { kind: 'anyPath', checkpoint: null };
const KILOMETRE_IN_5_MINUTES = {
  kind: 'distance',
  distanceM: 1000,
  ghost: { kind: 'target', runId: null, raceMs: 300_000 },
};

let devices;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
});

/** Resolves to the last display that the phone sent to the watch. */
async function recordRace(request, distanceM, speedMps) {
  const packets = devices.interceptMessages(({ type }) => type === 'liveRace');
  const script = new RunScript().moveTo(distanceM, 0, speedMps);
  await devices.phone.recordRun(script, { mode: 'ghost', ...request });
  await devices.advanceTime(0);
  return packets.length > 0 ? JSON.parse(packets.at(-1).json).payload : null;
}

test('sends no display for a race that the watch times itself', async () => {
  const { id: routeId } = await devices.buildRoute();
  expect(await recordRace({ routeId, ghostChoice: { kind: 'best' } }, 100, 5)).toBeNull();
});

test('sends the gap of a race on a route that the watch has not received', async () => {
  devices.interceptMessages(({ type }) => type === 'routeUpsert');
  const { id: routeId } = await devices.buildRoute();
  expect(await recordRace({ routeId, ghostChoice: { kind: 'best' } }, 100, 5)).toMatchObject({
    title: 'PARK LOOP',
    headline: { label: 'AHEAD', value: '+0:05' },
  });
});

describe('a distance race', () => {
  test.each([
    [4, { label: 'AHEAD', value: '+0:20' }, false],
    [2.5, { label: 'BEHIND', value: '-0:40' }, true],
  ])('at %d m/s has the gap %o', async (speedMps, headline, isBehind) => {
    const display = await recordRace({ race: KILOMETRE_IN_5_MINUTES }, 400, speedMps);
    expect(display).toMatchObject({ title: '1K RACE', headline, isBehind });
  });

  test('has its time once it is complete', async () => {
    const { headline } = await recordRace({ race: KILOMETRE_IN_5_MINUTES }, 1040, 4);
    expect(headline).toEqual({ label: 'FINISHED', value: '4:10' });
  });

  test('has the distance to go in miles', async () => {
    await devices.phone.runtime.profileStore.getState().updateProfile({ units: 'mi' });
    const { detailRows } = await recordRace({ race: KILOMETRE_IN_5_MINUTES }, 200, 4);
    expect(detailRows[0]).toEqual([{ label: 'TO GO', value: '0.50 MI' }]);
  });
});

describe('ANY PATH', () => {
  beforeEach(async () => {
    await devices.phone.recordRun(new RunScript().moveTo(600, 0, 4));
    await devices.phone.saveRun();
    await devices.advanceTime(1000);
  });

  test('has the gap and the date of its ghost, and no strip', async () => {
    const display = await recordRace({ race: ANY_PATH }, 400, 5);
    expect(display).toMatchObject({ headline: { label: 'AHEAD' }, courseProgress: null });
    expect(display.detailRows.flat()).toContainEqual({ label: 'VS', value: '13 MAY 2026' });
  });

  test('holds the phone’s gap on new ground', async () => {
    const { headline } = await recordRace({ race: ANY_PATH }, 900, 5);
    const { gapMs } = devices.phone.runtime.liveRunStore.getState().run.metrics.race;
    expect(headline).toEqual({ label: 'NEW GROUND', value: `+0:${Math.round(gapMs / 1000)}` });
  });
});
